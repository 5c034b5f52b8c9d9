import {existsSync} from 'node:fs';
import {WORKER_FILE} from '../buildOutput';
import {createClock} from '../clock';
import type {Context} from '../context';
import {type DbLocation, withDb} from '../db/connect';
import {databaseFile, withDataFolder} from '../db/dataFolder';
import {createWorkerPool} from '../workerPool';
import {postgresFromEnvironment, timeZoneFromEnvironment} from './environment';
import type {DataOptions} from './options';

type Work<Result> = (context: Context) => Promise<Result>;

export const withContextAt = <Result>(
  dbLocation: DbLocation,
  work: Work<Result>,
  timeZone = timeZoneFromEnvironment(),
): Promise<Result> =>
  withDb(dbLocation, async db => {
    const workers = createWorkerPool(WORKER_FILE);
    try {
      return await work({
        db,
        dbLocation,
        clock: createClock(timeZone),
        workers,
      });
    } finally {
      await workers.destroy();
    }
  });

export const withContextIn = <Result>(
  folder: string,
  work: Work<Result>,
  timeZone = timeZoneFromEnvironment(),
): Promise<Result> =>
  withDataFolder(folder, 'shared', () =>
    withContextAt(
      {engine: 'sqlite', file: databaseFile(folder)},
      work,
      timeZone,
    ),
  );

/** Runs `work` on the town at DATABASE_URL, or else in the data folder. */
export function withContext<Result>(
  {data}: DataOptions,
  work: Work<Result>,
): Promise<Result> {
  const postgres = postgresFromEnvironment();
  return postgres ? withContextAt(postgres, work) : withContextIn(data, work);
}

/** For commands where a mistyped folder would otherwise look like success. */
export async function withTown(options: DataOptions, work: Work<void>) {
  const isNew =
    !postgresFromEnvironment() && !existsSync(databaseFile(options.data));
  await withContext(options, work);
  if (isNew) {
    console.log(
      `There was no town in ${options.data}, so this made one. Name another folder with --data.`,
    );
  }
}
