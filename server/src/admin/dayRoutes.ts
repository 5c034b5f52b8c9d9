import {
  correctionSchema,
  type Day,
  idParamsSchema,
  listOf,
  listQuerySchema,
  reasonedSchema,
  REVIEW_STEPS,
  walkerDayParamsSchema as params,
  walkerDaySchema,
} from '@village-walk/core';
import {sql} from 'kysely';
import type {Db} from '../db/connect';
import {contains, queryPage} from '../db/lists';
import type {Routes} from '../http/feature';
import {applyCorrection, liftCorrection} from '../records/corrections';
import {withChangeLog} from './changeLog';
import {walkerIdOf} from './walkers';

const response = {200: walkerDaySchema};
const list = {
  querystring: listQuerySchema,
  response: {200: listOf(walkerDaySchema)},
};

// Unlike a join, this is looked up only for the page's rows, not for the count.
const ofWalker = (column: 'userId' | 'nickname') =>
  sql<string>`(select ${sql.ref(column)} from walkers where id = "walkerId")`;

const selectDays = (db: Db) =>
  db
    .selectFrom('records')
    .select([
      sql<string>`${ofWalker('userId')} || '/' || date`.as('id'),
      ofWalker('userId').as('userId'),
      ofWalker('nickname').as('nickname'),
      'date',
      'steps',
      'uploadedSteps',
      'correctionReason',
    ])
    .orderBy('date', 'desc');

const findDays = (db: Db, q: string) =>
  q
    ? selectDays(db).where(({or, exists, selectFrom}) =>
        or([
          contains('date', q),
          exists(
            selectFrom('walkers')
              .select('id')
              .whereRef('id', '=', 'walkerId')
              .where(contains('nicknameKey', q)),
          ),
        ]),
      )
    : selectDays(db);

const getDay = (db: Db, {walkerId, date}: {walkerId: number; date: Day}) =>
  selectDays(db)
    .where('walkerId', '=', walkerId)
    .where('date', '=', date)
    .executeTakeFirstOrThrow();

export const dayRoutes: Routes = (api, context) => {
  const {db, clock} = context;

  api.get(
    '/review-days',
    {schema: {summary: `List days of ${REVIEW_STEPS} steps or more`, ...list}},
    ({query}) => {
      const days = findDays(db, query.q)
        // Only a literal lets the planner use the partial index.
        .where('uploadedSteps', '>=', sql.lit(REVIEW_STEPS))
        .orderBy('uploadedSteps', 'desc')
        .orderBy('walkerId', 'desc');
      return queryPage(days, query);
    },
  );

  api.get(
    '/walkers/:id/days',
    {
      schema: {
        summary: 'List a walker’s steps',
        params: idParamsSchema,
        ...list,
      },
    },
    async request => {
      const walkerId = await walkerIdOf(db, request.params.id);
      return queryPage(
        findDays(db, request.query.q).where('walkerId', '=', walkerId),
        request.query,
      );
    },
  );

  api.put(
    '/walkers/:id/corrections/:date',
    {
      schema: {
        summary: 'Correct a finished day',
        params,
        body: correctionSchema,
        response,
      },
    },
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const {id, date} = request.params;
        const walkerId = await walkerIdOf(trx, id);
        await applyCorrection(trx, clock, {walkerId, date, ...request.body});
        const day = await getDay(trx, {walkerId, date});
        const subject = `${date}: ${day.uploadedSteps} → ${day.steps}`;
        await log({action: 'correction.apply', subject, walkerId});
        return day;
      }),
  );

  api.delete(
    '/walkers/:id/corrections/:date',
    {
      schema: {
        summary: 'Lift a correction',
        params,
        body: reasonedSchema,
        response,
      },
    },
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const {id, date} = request.params;
        const walkerId = await walkerIdOf(trx, id);
        await liftCorrection(trx, clock, {walkerId, date});
        await log({action: 'correction.lift', subject: date, walkerId});
        return getDay(trx, {walkerId, date});
      }),
  );
};
