import {
  changeLogQuerySchema,
  listOf,
  loggedChangeSchema,
  toTimestamp,
} from '@village-walk/core';
import {contains, queryPage} from '../db/lists';
import type {Routes} from '../http/feature';

export const changeLogRoute: Routes = (api, {db}) => {
  api.get(
    '/changes',
    {
      schema: {
        summary: 'List the changes that staff made, newest first',
        querystring: changeLogQuerySchema,
        response: {200: listOf(loggedChangeSchema)},
      },
    },
    async ({query}) => {
      let changes = db
        .selectFrom('staffChanges')
        .leftJoin('walkers', 'walkers.id', 'walkerId')
        .selectAll('staffChanges')
        .select(['userId', 'nickname'])
        .where(({or}) =>
          or([contains('textKey', query.q), contains('nicknameKey', query.q)]),
        )
        .orderBy('staffChanges.id', 'desc');
      if (query.userId) {
        changes = changes.where('userId', '=', query.userId);
      }
      const {data, total} = await queryPage(changes, query);
      return {
        data: data.map(row => ({...row, at: toTimestamp(row.at)})),
        total,
      };
    },
  );
};
