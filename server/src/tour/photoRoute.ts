import {idSchema} from '@village-walk/core';
import {z} from 'zod';
import type {Routes} from '../http/feature';
import {notFound} from '../http/refusal';

export const photoPath = (version: string) => `/tour/photos/${version}.jpg`;

export const photoRoute: Routes = (api, {db}) => {
  api.get(
    photoPath(':version'),
    {
      schema: {
        summary: 'Get a tour photo',
        params: z.object({version: idSchema}),
      },
    },
    async ({params}, reply) => {
      const {jpeg} = await db
        .selectFrom('tourPhotos')
        .select('jpeg')
        .where('version', '=', params.version)
        .executeTakeFirstOrThrow(notFound);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(jpeg);
    },
  );
};
