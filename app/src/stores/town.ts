import {areaSchema, configSchema} from '@village-walk/core';
import {z} from 'zod';
import {createPersistedStore} from './persisted';

export const useTown = createPersistedStore(
  'town',
  z.object({
    config: configSchema.nullable(),
    areas: z.array(areaSchema).nullable(),
  }),
  {config: null, areas: null},
  {outlivesAccount: true},
);
