import {setImmediate} from 'node:timers';
import DataLoader from 'dataloader';
import type {Db} from './connect';

/** Keeps a statement within both databases' limits on parameters. */
const MAX_BATCH = 500;

/**
 * Lets requests that arrive together share one statement, and so one round trip
 * and one wait for the disk. `runAll` answers for each item in order, and must
 * be safe to repeat: a batch that fails is tried an item at a time, so that one
 * walker's fault is not another's.
 */
export function batched<Item extends {}, Result>(
  runAll: (db: Db, items: readonly Item[]) => Promise<Result[]>,
): (db: Db, item: Item) => Promise<Result> {
  const loaders = new WeakMap<Db, DataLoader<Item, Result>>();

  return async (db, item) => {
    const loader =
      loaders.get(db) ??
      new DataLoader<Item, Result>(items => runAll(db, items), {
        cache: false,
        maxBatchSize: MAX_BATCH,
        batchScheduleFn: dispatch => setImmediate(dispatch),
      });
    loaders.set(db, loader);
    try {
      return await loader.load(item);
    } catch {
      return (await runAll(db, [item]))[0]!;
    }
  };
}
