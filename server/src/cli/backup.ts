import {Command} from 'commander';
import {backUp, restore} from '../db/backup';
import {postgresFromEnvironment} from './environment';
import {dataOption, type DataOptions} from './options';

function refusePostgres() {
  if (postgresFromEnvironment()) {
    throw new Error(
      'DATABASE_URL is set: a town on PostgreSQL is backed up with pg_dump and restored with pg_restore.',
    );
  }
}

export const backupCommand = new Command('backup')
  .description('copy the whole town to one file; the server may be running')
  .argument('<file>', 'the new file')
  .addOption(dataOption())
  .hook('preAction', refusePostgres)
  .action(async (file: string, {data}: DataOptions) => {
    await backUp(data, file);
    console.log(`Backed up to ${file}.`);
  });

export const restoreCommand = new Command('restore')
  .description('bring the town back from a backup; the server must be stopped')
  .argument('<file>', 'a file that backup wrote')
  .addOption(dataOption())
  .hook('preAction', refusePostgres)
  .action(async (file: string, {data}: DataOptions) => {
    const replaced = await restore(data, file);
    console.log(`Restored from ${file}.`);
    if (replaced) {
      console.log(`The town that it replaced is kept in ${replaced}.`);
    }
  });
