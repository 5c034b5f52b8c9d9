import {
  exclusionSchema,
  idParamsSchema as params,
  listOf,
  listQuerySchema,
  reasonedSchema,
  searchKey,
  type StaffAction,
  staffWalkerSchema,
} from '@village-walk/core';
import type {FastifyRequest} from 'fastify';
import type {Walker} from '../accounts/tables';
import {deleteWalker} from '../accounts/walkers';
import {flag} from '../db/columns';
import {overwriteDeleted} from '../db/overwriteDeleted';
import type {Routes} from '../http/feature';
import {withChangeLog} from './changeLog';
import {describeWalker, listWalkers, walkerIdOf} from './walkers';

const NEUTRAL_NICKNAME = 'ウォーカー';

const response = {200: staffWalkerSchema};

export const walkerRoutes: Routes = (api, context) => {
  const {db} = context;

  const changeWalker = (
    request: FastifyRequest,
    userId: string,
    action: StaffAction,
    changes: Partial<Walker>,
  ) =>
    withChangeLog(context, request, async (trx, log) => {
      const walkerId = await walkerIdOf(trx, userId);
      await trx
        .updateTable('walkers')
        .set(changes)
        .where('id', '=', walkerId)
        .execute();
      const walker = await describeWalker(trx, walkerId);
      await log({action, subject: '', walkerId});
      return walker;
    });

  api.get(
    '/walkers',
    {
      schema: {
        summary: 'List walkers, or find them by nickname or support number',
        querystring: listQuerySchema,
        response: {200: listOf(staffWalkerSchema)},
      },
    },
    ({query}) => listWalkers(db, query),
  );

  api.get(
    '/walkers/:id',
    {schema: {summary: 'Read a walker', params, response}},
    async request =>
      describeWalker(db, await walkerIdOf(db, request.params.id)),
  );

  api.post(
    '/walkers/:id/reset-nickname',
    {
      schema: {
        summary: 'Replace an offensive nickname',
        params,
        body: reasonedSchema,
        response,
      },
    },
    request =>
      changeWalker(request, request.params.id, 'walker.resetNickname', {
        nickname: NEUTRAL_NICKNAME,
        nicknameKey: searchKey(NEUTRAL_NICKNAME),
        nicknameWasReset: 1,
      }),
  );

  api.put(
    '/walkers/:id/exclusion',
    {
      schema: {
        summary: 'Take a walker out of all rankings, or put them back',
        params,
        body: exclusionSchema,
        response,
      },
    },
    request => {
      const {excluded} = request.body;
      const action = excluded ? 'walker.exclude' : 'walker.include';
      return changeWalker(request, request.params.id, action, {
        excludedFromRankings: flag(excluded),
      });
    },
  );

  api.delete(
    '/walkers/:id',
    {
      schema: {
        summary: 'Erase an account and all its records',
        params,
        body: reasonedSchema,
        response,
      },
    },
    async request => {
      const deleted = await withChangeLog(
        context,
        request,
        async (trx, log) => {
          const walkerId = await walkerIdOf(trx, request.params.id);
          const walker = await describeWalker(trx, walkerId);
          await deleteWalker(trx, walkerId);
          await log({action: 'walker.delete', subject: ''});
          return walker;
        },
      );
      await overwriteDeleted(context);
      return deleted;
    },
  );
};
