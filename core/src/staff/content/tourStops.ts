import {z} from 'zod';
import {problem} from '../../problems';
import {skippable, typedNumber} from '../../typedInput';
import {TOUR_TOTAL_KM, tourStopSchema} from '../../wire/tour';
import {freeText, requiredLine} from './text';

export const MAX_PHOTO_MB = 10;
export const MAX_PHOTO_BASE64_LENGTH =
  Math.ceil((MAX_PHOTO_MB * 2 ** 20) / 3) * 4;

const linkError = problem({
  ja: 'https:// から始まるアドレスを入力してください。',
  en: 'Enter an address that starts with https://.',
});
const linkSchema = z
  .url({protocol: /^https?$/, normalize: true, error: linkError})
  .max(1000, linkError);

export const photoCreditInputSchema = z.object({
  author: requiredLine(100, {ja: '撮影者', en: 'the photographer'}),
  licence: requiredLine(100, {ja: 'ライセンス', en: 'the licence'}),
  licenceUrl: skippable(linkSchema),
  sourceUrl: skippable(linkSchema),
});
export type PhotoCreditInput = z.infer<typeof photoCreditInputSchema>;

const captionSchema = freeText(200, {ja: '説明文', en: 'the caption'});

export const tourStopInputSchema = z
  .object({
    caption: z.object({ja: captionSchema, en: captionSchema}).partial(),
    cumulativeKm: typedNumber({min: 0, max: TOUR_TOTAL_KM}, 1, {
      ja: `距離は 0–${TOUR_TOTAL_KM} km の範囲で、小数第1位まで入力してください。`,
      en: `Enter a distance of 0–${TOUR_TOTAL_KM} km, with at most one decimal.`,
    }),
    /** A picture file in base64, with `photoCredit`. Null removes both. */
    photo: z
      .string()
      .max(
        MAX_PHOTO_BASE64_LENGTH,
        problem({
          ja: `写真は${MAX_PHOTO_MB} MBまでです。`,
          en: `A photo can be at most ${MAX_PHOTO_MB} MB.`,
        }),
      )
      .nullable(),
    photoCredit: photoCreditInputSchema,
  })
  .partial()
  .refine(({photo, photoCredit}) => typeof photo !== 'string' || photoCredit, {
    path: ['photoCredit', 'author'],
    error: problem({
      ja: '写真には撮影者とライセンスを添えてください。',
      en: 'A photo needs its photographer and licence.',
    }),
  });
export type TourStopInput = z.infer<typeof tourStopInputSchema>;

const localisedSchema = z.object({ja: z.string(), en: z.string()});

/** A stop's `id` is its order. */
export const staffTourStopSchema = tourStopSchema.extend({
  id: z.int(),
  prefectureName: localisedSchema,
  caption: localisedSchema,
});
export type StaffTourStop = z.infer<typeof staffTourStopSchema>;
