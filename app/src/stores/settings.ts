import {LANGUAGES} from '@village-walk/core';
import {z} from 'zod';
import {createPersistedStore} from './persisted';

export const useSettings = createPersistedStore(
  'settings',
  z.object({
    /** Null follows the device. */
    language: z.enum(LANGUAGES).nullable(),
    notificationsOn: z.boolean(),
  }),
  {language: null, notificationsOn: true},
  {outlivesAccount: true},
);
