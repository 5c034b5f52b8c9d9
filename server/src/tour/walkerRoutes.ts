import {tourStartSchema, tourStopSchema, userSchema} from '@village-walk/core';
import {toUser} from '../accounts/user';
import type {Routes} from '../http/feature';
import {languageOf} from '../http/language';
import {requireStepDay} from '../records/acceptedDays';
import {startLap} from './laps';
import {listStops} from './stops';

export const walkerRoutes: Routes = (api, {db, clock}) => {
  api.get(
    '/tour/stops',
    {
      schema: {
        summary: 'List the tour’s stops',
        response: {200: tourStopSchema.array()},
      },
    },
    async request => {
      const language = languageOf(request);
      return (await listStops(db)).map(stop => ({
        ...stop,
        prefectureName: stop.prefectureName[language],
        caption: stop.caption[language],
      }));
    },
  );

  api.post(
    '/tour/start',
    {
      schema: {
        summary: 'Start the tour, or its next lap',
        body: tourStartSchema,
        response: {200: userSchema},
      },
    },
    async ({walker, body}) => {
      requireStepDay(clock, walker, body.date);
      return db
        .transaction()
        .execute(async trx => toUser(trx, await startLap(trx, walker, body)));
    },
  );
};
