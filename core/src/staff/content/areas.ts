import {z} from 'zod';
import {typedNumber} from '../../typedInput';
import {idSchema} from '../../wire/common';
import {areaSchema} from '../../wire/town';
import {requiredLine} from './text';

const SORT_ORDER = {min: 0, max: 999_999};

export const areaInputSchema = z.object({
  name: requiredLine(40, {ja: '地区名', en: 'the area’s name'}),
  /** Without one, a new area goes last. */
  sortOrder: typedNumber(SORT_ORDER, 0, {
    ja: `表示順は${SORT_ORDER.min}〜${SORT_ORDER.max}の整数で入力してください。`,
    en: `The order is a whole number from ${SORT_ORDER.min} to ${SORT_ORDER.max}.`,
  }).optional(),
});

export const areaRemovalSchema = z.object({moveTo: idSchema.optional()});

export const staffAreaSchema = areaSchema.extend({residentCount: z.int()});
export type StaffArea = z.infer<typeof staffAreaSchema>;
