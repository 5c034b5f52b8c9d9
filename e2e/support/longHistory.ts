import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {withDb} from '../../server/src/db/connect';
import {databaseFile} from '../../server/src/db/dataFolder';
import {startServer} from '../../server/src/testing/command';
import {addWalker, daysAgo, expect, test as base} from '.';
import type {Phone, PhoneOptions} from './phone';

const ROWS_PER_INSERT = 500;

interface Fixtures {
  dataFolder: string;
  /** The phone of a walker who has walked and weighed in on each of `days` days. */
  openVeteransPhone: (days: number, options?: PhoneOptions) => Promise<Phone>;
}

export const stepsDaysAgo = (days: number) =>
  3000 + ((days * days * 7919) % 9001);

/** The API takes no steps from long before sign-up, so these go in by the database. */
export const test = base.extend<Fixtures>({
  dataFolder: async ({}, provide) => {
    const folder = await mkdtemp(join(tmpdir(), 'village-walk-'));
    await provide(folder);
    await rm(folder, {recursive: true});
  },
  server: async ({dataFolder}, provide) => {
    const server = await startServer(['serve', '--data', dataFolder]);
    await provide(server);
    await server.stop('SIGKILL');
  },
  openVeteransPhone: ({dataFolder, server, openPhone}, provide) =>
    provide(async (days, options) => {
      const {userId, token} = await addWalker(server);
      await withDb(
        {engine: 'sqlite', file: databaseFile(dataFolder)},
        async db => {
          const {id: walkerId} = await db
            .updateTable('walkers')
            .set({
              createdAt: Date.parse(daysAgo(days)),
              tourStartDate: daysAgo(days),
              tourLap: 1,
            })
            .where('userId', '=', userId)
            .returning('id')
            .executeTakeFirstOrThrow();
          const row = (age: number) => ({
            walkerId,
            date: daysAgo(age),
            updatedAt: Date.parse(daysAgo(age)),
          });
          const ages = Array.from({length: days}, (_, index) => index + 1);
          while (ages.length > 0) {
            const batch = ages.splice(0, ROWS_PER_INSERT);
            await db
              .insertInto('records')
              .values(
                batch.map(age => ({
                  ...row(age),
                  steps: stepsDaysAgo(age),
                  uploadedSteps: stepsDaysAgo(age),
                })),
              )
              .execute();
            await db
              .insertInto('weights')
              .values(
                batch.map(age => ({
                  ...row(age),
                  weightKg:
                    Math.round(640 + 20 * Math.sin(age / 50) + (age % 3)) / 10,
                  editOrder: 0,
                })),
              )
              .execute();
          }
        },
      );
      const phone = await openPhone(options);
      await phone.putInKeychain(token);
      await phone.restart();
      await expect(phone.text('5,000')).toBeVisible();
      return phone;
    }),
});
