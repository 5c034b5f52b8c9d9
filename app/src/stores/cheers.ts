import {cheersSchema} from '@village-walk/core';
import {z} from 'zod';
import {createPersistedStore} from './persisted';

export const useCheers = createPersistedStore(
  'cheers',
  z.object({cheers: cheersSchema.nullable()}),
  {cheers: null},
);
