import {z} from 'zod';
import {requiredLine} from './text';

export const groupInputSchema = z.object({
  name: requiredLine(60, {ja: 'グループ名', en: 'the group’s name'}),
});
