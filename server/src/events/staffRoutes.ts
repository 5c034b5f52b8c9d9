import {
  eventInputSchema,
  eventSchema,
  idParamsSchema as params,
  listOf,
  listQuerySchema,
} from '@village-walk/core';
import {v4 as uuid} from 'uuid';
import {withChangeLog} from '../admin/changeLog';
import type {Db} from '../db/connect';
import {contains, queryPage} from '../db/lists';
import type {Routes} from '../http/feature';
import {notFound} from '../http/refusal';
import {saveEvent, toEvent} from './events';

const response = {200: eventSchema};

export const staffRoutes: Routes = (api, context) => {
  const {db, clock} = context;

  /** Reads by a write, which holds off another's edit until this one commits. */
  async function lockEvent(trx: Db, id: string) {
    const row = await trx
      .updateTable('events')
      .set({id})
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
    return toEvent(clock, row);
  }

  api.get(
    '/events',
    {
      schema: {
        summary: 'List events and drafts, latest first',
        querystring: listQuerySchema,
        response: {200: listOf(eventSchema)},
      },
    },
    async ({query}) => {
      const matching = db
        .selectFrom('events')
        .selectAll()
        .where(contains('textKey', query.q))
        .orderBy('startsAt', 'desc')
        .orderBy('id');
      const {data, total} = await queryPage(matching, query);
      return {data: data.map(row => toEvent(clock, row)), total};
    },
  );

  api.get(
    '/events/:id',
    {schema: {summary: 'Read an event', params, response}},
    async request => {
      const row = await db
        .selectFrom('events')
        .selectAll()
        .where('id', '=', request.params.id)
        .executeTakeFirstOrThrow(notFound);
      return toEvent(clock, row);
    },
  );

  api.post(
    '/events',
    {schema: {summary: 'Add an event', body: eventInputSchema, response}},
    request =>
      withChangeLog(context, request, async (trx, log) => {
        await log({action: 'event.add', subject: request.body.title});
        return saveEvent(trx, clock, uuid(), request.body);
      }),
  );

  api.patch(
    '/events/:id',
    {
      schema: {
        summary: 'Edit, publish or withdraw an event',
        params,
        body: eventInputSchema.partial(),
        response,
      },
    },
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const {id} = request.params;
        const event = {...(await lockEvent(trx, id)), ...request.body};
        await log({action: 'event.edit', subject: event.title});
        return saveEvent(trx, clock, id, event);
      }),
  );

  api.delete(
    '/events/:id',
    {schema: {summary: 'Remove an event', params, response}},
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const event = await lockEvent(trx, request.params.id);
        await trx.deleteFrom('events').where('id', '=', event.id).execute();
        await log({action: 'event.remove', subject: event.title});
        return event;
      }),
  );
};
