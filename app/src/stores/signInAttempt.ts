import {requestIdSchema} from '@village-walk/core';
import {z} from 'zod';
import {createPersistedStore} from './persisted';

/** On disk, so that a lost reply can be asked for again after a restart. */
export const useSignInAttempt = createPersistedStore(
  'signInAttempt',
  z.object({
    requestId: requestIdSchema.optional(),
    /** The sign-up form as it was last sent. */
    form: z.looseObject({}).optional(),
  }),
  {},
);
