import {
  areaInputSchema,
  areaRemovalSchema,
  idParamsSchema as params,
  listOf,
  listQuerySchema,
  OUTSIDE_AREA,
  staffAreaSchema,
} from '@village-walk/core';
import {sql} from 'kysely';
import {v4 as uuid} from 'uuid';
import {withChangeLog} from '../admin/changeLog';
import type {Db} from '../db/connect';
import {slicePage} from '../db/lists';
import type {Routes} from '../http/feature';
import {notFound, Refusal} from '../http/refusal';
import {inDisplayOrder, requireArea, selectAreas} from './areas';

const response = {200: staffAreaSchema};

const residentCount = sql<number>`(
  select count(*) from walkers where "areaId" = areas.id)`;
/** In tens, which leaves room to put an area between two others. */
const lastPlace = sql<number>`(
  select coalesce(max("sortOrder"), 0) + 10 from areas)`;

const selectCounted = (db: Db) =>
  selectAreas(db).select(residentCount.as('residentCount'));

const getArea = (db: Db, id: string) =>
  selectCounted(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

async function moveResidents(trx: Db, id: string, moveTo: string | undefined) {
  if (moveTo === undefined || moveTo === id) {
    throw new Refusal(409, 'area_has_residents', {
      ja: 'この地区には参加者がいます。移動先の地区を選んでください。',
      en: 'This area has residents. Choose another area to move them to.',
    });
  }
  const areaId = moveTo === OUTSIDE_AREA ? null : moveTo;
  await requireArea(trx, areaId);
  await trx
    .updateTable('walkers')
    .set({areaId})
    .where('areaId', '=', id)
    .execute();
}

export const staffRoutes: Routes = (api, context) => {
  const {db} = context;

  api.get(
    '/areas',
    {
      schema: {
        summary: 'List areas',
        querystring: listQuerySchema,
        response: {200: listOf(staffAreaSchema)},
      },
    },
    async ({query}) => {
      const areas = inDisplayOrder(await selectCounted(db).execute());
      return slicePage(areas, query, area => area.name);
    },
  );

  api.get(
    '/areas/:id',
    {schema: {summary: 'Read an area', params, response}},
    request => getArea(db, request.params.id),
  );

  api.post(
    '/areas',
    {schema: {summary: 'Add an area', body: areaInputSchema, response}},
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const id = uuid();
        const {name, sortOrder = lastPlace} = request.body;
        await trx.insertInto('areas').values({id, name, sortOrder}).execute();
        await log({action: 'area.add', subject: name});
        return getArea(trx, id);
      }),
  );

  api.patch(
    '/areas/:id',
    {
      schema: {
        summary: 'Rename or reorder an area',
        params,
        body: areaInputSchema.partial(),
        response,
      },
    },
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const {id} = request.params;
        await trx
          .updateTable('areas')
          .set({id, ...request.body})
          .where('id', '=', id)
          .execute();
        const area = await getArea(trx, id);
        await log({action: 'area.edit', subject: area.name});
        return area;
      }),
  );

  api.delete(
    '/areas/:id',
    {
      schema: {
        summary: 'Remove an area, moving its residents',
        params,
        querystring: areaRemovalSchema,
        response,
      },
    },
    request =>
      withChangeLog(context, request, async (trx, log) => {
        const area = await getArea(trx, request.params.id);
        if (area.residentCount > 0) {
          await moveResidents(trx, area.id, request.query.moveTo);
        }
        await trx.deleteFrom('areas').where('id', '=', area.id).execute();
        await log({action: 'area.remove', subject: area.name});
        return area;
      }),
  );
};
