import {
  batchResultSchema,
  batchUploadSchema,
  dailyRecordSchema,
  dayParamsSchema,
  type DayUpload,
  dayUploadSchema,
  stepUploadSchema,
} from '@village-walk/core';
import type {Walker} from '../accounts/tables';
import type {Routes} from '../http/feature';
import {languageOf} from '../http/language';
import {Refusal} from '../http/refusal';
import {invalidInput} from '../http/validation';
import {requireStepDay} from './acceptedDays';
import {readDailyRecords} from './dailyRecords';
import {storeSteps} from './steps';

export const stepRoutes: Routes = (api, context) => {
  function checked(walker: Walker, input: unknown): DayUpload {
    const {data, error} = dayUploadSchema.safeParse(input);
    if (error) {
      throw invalidInput(error);
    }
    requireStepDay(context.clock, walker, data.date);
    return data;
  }

  async function store(walker: Walker, uploads: DayUpload[]) {
    const rows = await storeSteps(context, walker.id, uploads);
    return readDailyRecords(context.db, walker, rows, rows);
  }

  api.put(
    '/records/:date',
    {
      schema: {
        summary: 'Upload a day’s steps; the highest value is kept',
        params: dayParamsSchema,
        body: stepUploadSchema,
        response: {200: dailyRecordSchema},
      },
    },
    async ({walker, params, body}) => {
      const [record] = await store(walker, [
        checked(walker, {...body, ...params}),
      ]);
      return record!;
    },
  );

  api.put(
    '/records',
    {
      schema: {
        summary: 'Upload several days; each is taken or refused on its own',
        body: batchUploadSchema,
        response: {200: batchResultSchema},
      },
    },
    async request => {
      const uploads = [];
      const refused = [];
      for (const day of request.body.records) {
        try {
          uploads.push(checked(request.walker, day));
        } catch (error) {
          if (!(error instanceof Refusal)) {
            throw error;
          }
          refused.push({date: day.date, ...error.body(languageOf(request))});
        }
      }
      return {records: await store(request.walker, uploads), refused};
    },
  );
};
