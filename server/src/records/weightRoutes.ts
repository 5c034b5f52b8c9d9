import {
  dailyRecordSchema,
  dayParamsSchema,
  weightDeleteQuerySchema,
  weightUploadSchema,
} from '@village-walk/core';
import type {Walker} from '../accounts/tables';
import type {Routes} from '../http/feature';
import {readDailyRecords} from './dailyRecords';
import {type WeightEdit, writeWeight} from './weights';

export const weightRoutes: Routes = (api, {db, clock}) => {
  async function store(walker: Walker, edit: Omit<WeightEdit, 'walkerId'>) {
    await writeWeight(db, clock, {walkerId: walker.id, ...edit});
    const [record] = await readDailyRecords(db, walker, [edit]);
    return record!;
  }

  api.put(
    '/weight/:date',
    {
      schema: {
        summary: 'Save a day’s weight',
        params: dayParamsSchema,
        body: weightUploadSchema,
        response: {200: dailyRecordSchema},
      },
    },
    ({walker, params, body}) => store(walker, {...params, ...body}),
  );

  api.delete(
    '/weight/:date',
    {
      schema: {
        summary: 'Clear a day’s weight',
        params: dayParamsSchema,
        querystring: weightDeleteQuerySchema,
        response: {200: dailyRecordSchema},
      },
    },
    ({walker, params, query}) =>
      store(walker, {...params, ...query, weightKg: null}),
  );
};
