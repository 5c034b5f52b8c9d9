import type {z} from 'zod';
import type {Language, Localised} from './language';

// A zod issue carries one string, so both wordings travel in it together.
const SEPARATOR = '\u001f';

/** The `error` for a zod check, worded once for forms and for the server. */
export const problem = ({ja, en}: Localised): string => ja + SEPARATOR + en;

/** Checks that only a script can fail have no wording, and name their field. */
export function describeIssue(
  {message, path}: Pick<z.core.$ZodIssue, 'message' | 'path'>,
  language: Language,
): string {
  const [ja = '', en] = message.split(SEPARATOR);
  if (en !== undefined) {
    return {ja, en}[language];
  }
  const cause = [path.join('.'), message].filter(Boolean).join(': ');
  return {
    ja: `送信された内容が正しくありません（${cause}）`,
    en: `The request is not valid (${cause})`,
  }[language];
}

/** Each field's first problem, in the shape that form libraries take. */
export function fieldErrors(
  schema: z.ZodType,
  values: unknown,
  language: Language,
): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    errors[issue.path.join('.')] ??= describeIssue(issue, language);
  }
  return errors;
}
