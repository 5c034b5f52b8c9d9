import {optionalReasonSchema} from '@village-walk/core';
import {TextInput} from 'react-admin';
import {z} from 'zod';
import {texts} from '../locales';

const requiresReason = (schema: z.ZodType) =>
  schema instanceof z.ZodObject && 'reason' in schema.shape;

export const withReason = <Values,>(
  schema: z.ZodType<Values>,
): z.ZodType<Values> =>
  requiresReason(schema)
    ? schema
    : (schema.and(optionalReasonSchema) as z.ZodType<Values>);

export function ReasonInput({
  schema,
  help,
}: {
  schema: z.ZodType;
  help?: string;
}) {
  const t = texts().changes;
  return (
    <TextInput
      source="reason"
      label={requiresReason(schema) ? t.reason : t.optionalReason}
      helperText={help ?? t.reasonHelp}
    />
  );
}
