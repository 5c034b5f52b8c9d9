import {
  refreshStatusSchema,
  staffRankingQuerySchema,
  staffRankingSchema,
} from '@village-walk/core';
import type {Routes} from '../http/feature';
import {languageOf} from '../http/language';
import {keeperOf} from './keeper';
import {openRanking} from './list';
import {readRefreshStatus} from './store';

export const staffRoutes: Routes = (api, context) => {
  api.get(
    '/rankings',
    {
      schema: {
        summary: 'One page of any ranking',
        querystring: staffRankingQuerySchema,
        response: {200: staffRankingSchema},
      },
    },
    async request => {
      const {page, perPage, ...choice} = request.query;
      const list = await openRanking(context, choice, languageOf(request));
      const {entries} = await list.page((page - 1) * perPage, perPage);
      return {
        data: entries.map(entry => ({...entry, id: entry.position})),
        total: list.total,
        periodStart: list.periodStart,
        computedAt: list.computedAt,
      };
    },
  );

  api.get(
    '/rankings/refresh',
    {
      schema: {
        summary: "The last refresh's time and outcome",
        response: {200: refreshStatusSchema},
      },
    },
    () => readRefreshStatus(context.db),
  );

  api.post(
    '/rankings/refresh',
    {
      schema: {
        summary: 'Refresh the rankings; answers once the new ones are served',
        response: {200: refreshStatusSchema},
      },
    },
    async () => {
      await keeperOf(context).refreshNow();
      return readRefreshStatus(context.db);
    },
  );
};
