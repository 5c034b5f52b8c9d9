import {
  groupInputSchema as body,
  groupSchema,
  idParamsSchema as params,
  listOf,
  listQuerySchema,
  normaliseCode,
  searchKey,
} from '@village-walk/core';
import {v4 as uuid} from 'uuid';
import {withChangeLog} from '../admin/changeLog';
import type {Db} from '../db/connect';
import {contains, queryPage} from '../db/lists';
import type {Tables} from '../db/tables';
import type {Routes} from '../http/feature';
import {notFound} from '../http/refusal';
import {selectGroups} from './groups';
import {unusedJoinCode} from './joinCodes';

const response = {200: groupSchema};

const nameColumns = (name: string) => ({name, nameKey: searchKey(name)});

const getGroup = (db: Db, id: string) =>
  selectGroups(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

async function updateGroup(
  db: Db,
  id: string,
  changes: Partial<Tables['groups']>,
) {
  await db.updateTable('groups').set(changes).where('id', '=', id).execute();
  return getGroup(db, id);
}

export const staffRoutes: Routes = (api, context) => {
  const {db} = context;

  api.get(
    '/groups',
    {
      schema: {
        summary: 'List groups, or find them by name or code',
        querystring: listQuerySchema,
        response: {200: listOf(groupSchema)},
      },
    },
    ({query}) => {
      const all = selectGroups(db).orderBy('nameKey').orderBy('id');
      const matching = all.where(eb =>
        eb('joinCode', '=', normaliseCode(query.q)).or(
          contains('nameKey', query.q),
        ),
      );
      return queryPage(query.q ? matching : all, query);
    },
  );

  api.get(
    '/groups/:id',
    {schema: {summary: 'Read a group', params, response}},
    request => getGroup(db, request.params.id),
  );

  api.post(
    '/groups',
    {schema: {summary: 'Add a group', body, response}},
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const id = uuid();
        const {name} = request.body;
        await trx
          .insertInto('groups')
          .values({
            id,
            ...nameColumns(name),
            joinCode: await unusedJoinCode(trx),
          })
          .execute();
        await log({action: 'group.add', subject: name});
        return getGroup(trx, id);
      }),
  );

  api.patch(
    '/groups/:id',
    {schema: {summary: 'Rename a group', params, body, response}},
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const {name} = request.body;
        await log({action: 'group.edit', subject: name});
        return updateGroup(trx, request.params.id, nameColumns(name));
      }),
  );

  api.post(
    '/groups/:id/renew-code',
    {schema: {summary: 'Replace a group’s join code', params, response}},
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const joinCode = await unusedJoinCode(trx);
        const group = await updateGroup(trx, request.params.id, {joinCode});
        await log({action: 'group.renewCode', subject: group.name});
        return group;
      }),
  );

  api.delete(
    '/groups/:id',
    {schema: {summary: 'Remove a group', params, response}},
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const group = await getGroup(trx, request.params.id);
        await trx.deleteFrom('groups').where('id', '=', group.id).execute();
        await log({action: 'group.remove', subject: group.name});
        return group;
      }),
  );
};
