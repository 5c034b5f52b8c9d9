import {millisecondsInDay} from 'date-fns/constants';
import {z} from 'zod';
import {MAX_BATCH_RECORDS, WEIGHT_KG} from '../limits';
import {problem} from '../problems';
import {skippable, typedNumber} from '../typedInput';
import {daySchema, refusalSchema, timestampSchema} from './common';

export const weightKgSchema = typedNumber(WEIGHT_KG, 1, {
  ja: `体重は ${WEIGHT_KG.min}–${WEIGHT_KG.max} kg の範囲で、小数第1位まで入力してください。`,
  en: `Enter a weight of ${WEIGHT_KG.min}–${WEIGHT_KG.max} kg, with at most one decimal.`,
});

const stepsError = problem({
  ja: '歩数は0以上の整数で指定してください。',
  en: 'Steps must be a whole number from 0 up.',
});

export const stepUploadSchema = z.object({
  steps: z
    .number(stepsError)
    .min(0, stepsError)
    .refine(Number.isInteger, stepsError),
  startsAt: timestampSchema.optional(),
  endsAt: timestampSchema.optional(),
});

const isNear = (timestamp: string, instant: number) =>
  Math.abs(Date.parse(timestamp) - instant) < millisecondsInDay;

export const dayUploadSchema = stepUploadSchema
  .extend({date: daySchema})
  .refine(
    ({date, startsAt, endsAt}) =>
      startsAt && endsAt
        ? Date.parse(startsAt) < Date.parse(endsAt) &&
          isNear(startsAt, Date.parse(date)) &&
          isNear(endsAt, Date.parse(date) + millisecondsInDay)
        : startsAt === endsAt,
    problem({
      ja: 'startsAt と endsAt には、その日の始まりと終わりを両方指定してください。',
      en: 'Give both startsAt and endsAt, as the start and end of that date.',
    }),
  );
export type DayUpload = z.infer<typeof dayUploadSchema>;

export const dayParamsSchema = z.object({date: daySchema});

/** Each day is checked apart, so that a bad one holds back no other. */
export const batchUploadSchema = z.object({
  records: z
    .array(z.looseObject({date: z.string().max(32)}).catch({date: ''}))
    .max(
      MAX_BATCH_RECORDS,
      problem({
        ja: `一度に送れるのは${MAX_BATCH_RECORDS}日分までです。`,
        en: `Send at most ${MAX_BATCH_RECORDS} days at a time.`,
      }),
    ),
});

// The limit leaves room to count on from any order.
const editOrderSchema = z
  .int()
  .min(0)
  .max(2 ** 52);

export const weightUploadSchema = z.object({
  weightKg: weightKgSchema,
  /** Rises with each edit of a day; the server ignores one that comes late. */
  editOrder: editOrderSchema.optional(),
});

export const weightDeleteQuerySchema = z.object({
  editOrder: z.coerce.number().pipe(editOrderSchema).optional(),
});

export const dayCorrectionSchema = z.object({
  steps: z.int(),
  reason: z.string(),
});

export const dailyRecordSchema = z.object({
  date: daySchema,
  /** What counts: the staff's correction if there is one, else `uploadedSteps`. */
  steps: z.int(),
  uploadedSteps: z.int(),
  correction: dayCorrectionSchema.nullable(),
  distanceKm: z.number(),
  kcal: z.int(),
  savingsYen: z.int(),
  weightKg: z.number().nullable(),
  weightEditOrder: z.int().nullable(),
  source: z.enum(['health', 'manual-weight-only']),
  startsAt: timestampSchema.nullable(),
  endsAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
  syncState: z.literal('synced'),
});
export type DailyRecord = z.infer<typeof dailyRecordSchema>;

export const historyQuerySchema = z.object({from: skippable(daySchema)});

export const historySchema = z.object({records: z.array(dailyRecordSchema)});

export const batchResultSchema = historySchema.extend({
  refused: z.array(refusalSchema.extend({date: z.string()})),
});
