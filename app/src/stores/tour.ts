import {tourStopSchema} from '@village-walk/core';
import {z} from 'zod';
import {createPersistedStore} from './persisted';

export const useTour = createPersistedStore(
  'tour',
  z.object({stops: z.array(tourStopSchema).nullable()}),
  {stops: null},
);
