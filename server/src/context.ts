import type {Piscina} from 'piscina';
import type {Clock} from './clock';
import type {Db, DbLocation} from './db/connect';

/** What every feature works with. */
export interface Context {
  db: Db;
  dbLocation: DbLocation;
  clock: Clock;
  /** Runs the tasks of `worker.ts` off the request thread. */
  workers: Piscina;
}
