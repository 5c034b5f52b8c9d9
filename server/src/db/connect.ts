import {Kysely} from 'kysely';
import {migrate} from './migrate';
import {postgresDialect} from './postgres';
import {sqliteDialect} from './sqlite';
import type {Tables} from './tables';

export type Db = Kysely<Tables>;

export type DbLocation =
  | {engine: 'sqlite'; file: string}
  | {engine: 'postgres'; url: string};
export type Engine = DbLocation['engine'];

export const IN_MEMORY: DbLocation = {engine: 'sqlite', file: ':memory:'};

/** Connects and brings the schema up to date. */
export async function openDb(location: DbLocation): Promise<Db> {
  const db = new Kysely<Tables>({
    dialect:
      location.engine === 'sqlite'
        ? sqliteDialect(location.file)
        : postgresDialect(location.url),
  });
  try {
    await migrate(db, location.engine);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
