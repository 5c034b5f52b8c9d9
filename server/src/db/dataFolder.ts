import {existsSync, mkdirSync} from 'node:fs';
import {join, resolve} from 'node:path';
import Database from 'better-sqlite3';

export const databaseFile = (folder: string): string =>
  resolve(folder, 'town.sqlite');

/** For commands to which a mistyped folder must not look like an empty town. */
export function requireDatabaseFile(folder: string): string {
  const file = databaseFile(folder);
  if (!existsSync(file)) {
    throw new Error(
      `There is no town in ${folder}. Name its folder with --data.`,
    );
  }
  return file;
}

// A transaction on an empty database is a file lock that works on every
// system, and that a killed process cannot leave behind.
const LOCKS = {
  shared: {
    statement: 'begin; select * from sqlite_schema',
    whenHeld: 'is being restored or moved. Try again when that has ended.',
  },
  exclusive: {
    statement: 'begin exclusive',
    whenHeld: 'is in use. Stop the server first.',
  },
};
type Access = keyof typeof LOCKS;

function lockFolder(folder: string, access: Access) {
  let lock;
  try {
    mkdirSync(folder, {recursive: true, mode: 0o700});
    lock = new Database(join(folder, 'lock'), {timeout: 0});
    return lock.exec(LOCKS[access].statement);
  } catch (cause) {
    lock?.close();
    throw (cause as {code?: string}).code === 'SQLITE_BUSY'
      ? new Error(`The data folder ${folder} ${LOCKS[access].whenHeld}`)
      : new Error(`Cannot use the data folder ${folder}`, {cause});
  }
}

/** Makes the folder if need be, and holds it for as long as `work` runs. */
export async function withDataFolder<Result>(
  folder: string,
  access: Access,
  work: () => Promise<Result>,
): Promise<Result> {
  const lock = lockFolder(folder, access);
  try {
    return await work();
  } finally {
    lock.close();
  }
}
