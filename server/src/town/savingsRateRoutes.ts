import {
  idParamsSchema as params,
  listOf,
  listQuerySchema,
  type SavingsRate,
  savingsRateInputSchema,
  staffSavingsRateSchema,
} from '@village-walk/core';
import {withChangeLog} from '../admin/changeLog';
import {slicePage} from '../db/lists';
import type {Routes} from '../http/feature';
import {notFound} from '../http/refusal';
import {listSavingsRates} from './savingsRates';

const response = {200: staffSavingsRateSchema};

const withId = (rate: SavingsRate) => ({id: rate.from, ...rate});
const describe = ({from, yenPerStep}: SavingsRate) => `${from}: ¥${yenPerStep}`;

export const savingsRateRoutes: Routes = (api, context) => {
  api.get(
    '/savings-rates',
    {
      schema: {
        summary: 'List the savings coefficients, newest first',
        querystring: listQuerySchema,
        response: {200: listOf(staffSavingsRateSchema)},
      },
    },
    async ({query}) => {
      const rates = await listSavingsRates(context.db);
      return slicePage(rates.map(withId).reverse(), query, describe);
    },
  );

  api.post(
    '/savings-rates',
    {
      schema: {
        summary: 'Set the savings coefficient from a date on',
        body: savingsRateInputSchema,
        response,
      },
    },
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const rate = request.body;
        await trx
          .insertInto('savingsRates')
          .values(rate)
          .onConflict(row => row.column('from').doUpdateSet(rate))
          .execute();
        await log({action: 'savingsRate.set', subject: describe(rate)});
        return withId(rate);
      }),
  );

  api.delete(
    '/savings-rates/:id',
    {schema: {summary: 'Remove a savings coefficient', params, response}},
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const rate = await trx
          .deleteFrom('savingsRates')
          .where('from', '=', request.params.id)
          .returningAll()
          .executeTakeFirstOrThrow(notFound);
        await log({action: 'savingsRate.remove', subject: describe(rate)});
        return withId(rate);
      }),
  );
};
