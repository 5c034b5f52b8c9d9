import {areaSchema} from '@village-walk/core';
import type {Feature} from '../http/feature';
import {inDisplayOrder, selectAreas} from './areas';
import {staffRoutes} from './staffRoutes';

export const areas: Feature = {
  open(api, {db}) {
    api.get(
      '/areas',
      {
        schema: {
          summary: 'List the areas of residence',
          response: {200: areaSchema.array()},
        },
      },
      async () => inDisplayOrder(await selectAreas(db).execute()),
    );
  },
  staff: staffRoutes,
};
