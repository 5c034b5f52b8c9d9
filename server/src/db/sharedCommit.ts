import {setImmediate} from 'node:timers/promises';
import type {Context} from '../context';
import type {Db} from './connect';

type Write<Result> = (db: Db) => Promise<Result>;

const openBatches = new WeakMap<Db, ReturnType<typeof openBatch>>();

function openBatch(db: Db) {
  const writes: Write<unknown>[] = [];
  const committed = setImmediate().then(() => {
    openBatches.delete(db);
    return db
      .transaction()
      .execute(trx => Promise.allSettled(writes.map(write => write(trx))));
  });
  return {writes, committed};
}

/**
 * Runs one statement that is safe to repeat, and answers once it is on disk.
 * SQLite holds the thread while it waits for the disk, so statements that
 * arrive together share one wait. PostgreSQL does that by itself.
 */
export async function withSharedCommit<Result>(
  {db, dbLocation}: Context,
  write: Write<Result>,
): Promise<Result> {
  if (dbLocation.engine === 'postgres') {
    return write(db);
  }
  const batch = openBatches.get(db) ?? openBatch(db);
  openBatches.set(db, batch);
  const index = batch.writes.push(write) - 1;
  const outcome = (await batch.committed)[index]!;
  if (outcome.status === 'rejected') {
    throw outcome.reason;
  }
  return outcome.value as Result;
}
