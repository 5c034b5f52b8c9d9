import {
  idParamsSchema as params,
  listOf,
  listQuerySchema,
  MAX_PHOTO_BASE64_LENGTH,
  staffTourStopSchema,
  tourStopInputSchema,
} from '@village-walk/core';
import {withChangeLog} from '../admin/changeLog';
import type {Db} from '../db/connect';
import {slicePage} from '../db/lists';
import type {Routes} from '../http/feature';
import {notFound} from '../http/refusal';
import {editStop} from './editStop';
import {resizePhoto} from './resizePhoto';
import {listStops} from './stops';

const BYTES_BESIDES_PHOTO = 64 * 1024;
const response = {200: staffTourStopSchema};

async function getStop(db: Db, id: string) {
  const stop = (await listStops(db)).find(row => String(row.id) === id);
  if (!stop) {
    throw notFound();
  }
  return stop;
}

export const staffRoutes: Routes = (api, context) => {
  const {db} = context;

  api.get(
    '/tour-stops',
    {
      schema: {
        summary: 'List the tour’s stops in both languages',
        querystring: listQuerySchema,
        response: {200: listOf(staffTourStopSchema)},
      },
    },
    async ({query}) =>
      slicePage(await listStops(db), query, ({prefectureName}) =>
        Object.values(prefectureName).join(' '),
      ),
  );

  api.get(
    '/tour-stops/:id',
    {schema: {summary: 'Read a tour stop', params, response}},
    request => getStop(db, request.params.id),
  );

  api.patch(
    '/tour-stops/:id',
    {
      schema: {
        summary: 'Edit a stop’s caption, distance, photo or credit',
        params,
        body: tourStopInputSchema,
        response,
      },
      bodyLimit: MAX_PHOTO_BASE64_LENGTH + BYTES_BESIDES_PHOTO,
    },
    async request => {
      const {order, prefectureName} = await getStop(db, request.params.id);
      const {photo, ...edit} = request.body;
      const jpeg =
        typeof photo === 'string'
          ? await resizePhoto(Buffer.from(photo, 'base64'))
          : photo;
      return withChangeLog(context, request, async (trx, log) => {
        await editStop(trx, order, {...edit, jpeg});
        await log({action: 'tourStop.edit', subject: prefectureName.ja});
        return getStop(trx, request.params.id);
      });
    },
  );
};
