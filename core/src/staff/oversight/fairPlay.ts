import {z} from 'zod';
import {MAX_DAILY_STEPS} from '../../limits';
import {typedNumber} from '../../typedInput';
import {daySchema} from '../../wire/common';
import {userSchema} from '../../wire/users';
import {idParamsSchema} from '../lists';
import {reasonedSchema} from './changes';

/** All that staff see of a walker: nothing about the body. */
export const staffWalkerSchema = userSchema
  .pick({
    id: true,
    nickname: true,
    supportNumber: true,
    showInRanking: true,
    excludedFromRankings: true,
    createdAt: true,
  })
  .extend({
    areaName: z.string().nullable(),
    groupName: z.string().nullable(),
    lastWalkedOn: daySchema.nullable(),
  });
export type StaffWalker = z.infer<typeof staffWalkerSchema>;

export const walkerDaySchema = z.object({
  id: z.string(),
  userId: z.string(),
  nickname: z.string(),
  date: daySchema,
  steps: z.int(),
  uploadedSteps: z.int(),
  correctionReason: z.string().nullable(),
});
export type WalkerDay = z.infer<typeof walkerDaySchema>;

export const walkerDayParamsSchema = idParamsSchema.extend({date: daySchema});

export const correctionSchema = reasonedSchema.extend({
  steps: typedNumber({min: 0, max: MAX_DAILY_STEPS}, 0, {
    ja: `歩数は0〜${MAX_DAILY_STEPS}の整数で入力してください。`,
    en: `Enter a whole number of steps from 0 to ${MAX_DAILY_STEPS}.`,
  }),
});

export const exclusionSchema = reasonedSchema.extend({excluded: z.boolean()});
