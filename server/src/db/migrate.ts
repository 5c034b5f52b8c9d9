import {type Kysely, Migrator} from 'kysely';
import type {Db, Engine} from './connect';
import {accounts} from './migrations/001-accounts';
import {records} from './migrations/002-records';
import {rankings} from './migrations/003-rankings';
import {staff} from './migrations/004-staff';
import {programme} from './migrations/005-programme';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-records': records,
  '003-rankings': rankings,
  '004-staff': staff,
  '005-programme': programme,
};

export async function migrate(db: Db, engine: Engine): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [
      name,
      {up: (target: Kysely<unknown>) => up(target, engine)},
    ]),
  );
  const provider = {getMigrations: async () => migrations};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Error('A later release wrote it. Install that release.');
  }
  if (error) {
    throw error;
  }
}
