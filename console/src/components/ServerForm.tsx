import {Alert, Button, Stack} from '@mui/material';
import {fieldErrors} from '@village-walk/core';
import type {ReactNode} from 'react';
import {Form} from 'react-admin';
import {type FieldValues, set, useFormState} from 'react-hook-form';
import type {z} from 'zod';
import {currentLanguage, texts} from '../locales';

export interface ServerFormProps<Values> {
  /** The schema that the server checks the same input with. */
  schema: z.ZodType<Values>;
  defaultValues?: object;
  submit: (values: Values) => Promise<unknown>;
  submitLabel?: string;
  destructive?: boolean;
  warnWhenUnsavedChanges?: boolean;
  secondaryButton?: ReactNode;
  children?: ReactNode;
}

/** Shows each problem by its field, and a refusal by the button, keeping what was typed. */
export function ServerForm<Values>({
  schema,
  defaultValues,
  submit,
  warnWhenUnsavedChanges,
  children,
  ...footer
}: ServerFormProps<Values>) {
  function validate(values: FieldValues) {
    const nested = {};
    const errors = fieldErrors(schema, values, currentLanguage());
    for (const [path, message] of Object.entries(errors)) {
      set(nested, path, message);
    }
    return nested;
  }

  const onSubmit = (values: FieldValues) =>
    submit(schema.parse(values)).then(
      () => undefined,
      (error: Error) => ({root: {serverError: error.message}}),
    );

  return (
    <Form
      noValidate
      disableInvalidFormNotification
      // Inside a table, a form would otherwise take its row's values.
      record={defaultValues ?? {}}
      validate={validate}
      onSubmit={onSubmit}
      warnWhenUnsavedChanges={warnWhenUnsavedChanges}>
      <Stack gap={1}>
        {children}
        <Footer {...footer} />
      </Stack>
    </Form>
  );
}

function Footer({
  submitLabel = texts().common.save,
  destructive,
  secondaryButton,
}: Pick<
  ServerFormProps<unknown>,
  'submitLabel' | 'destructive' | 'secondaryButton'
>) {
  const {errors, isSubmitting} = useFormState();
  const refusal = errors.root?.serverError?.message;
  return (
    <>
      {refusal && <Alert severity="error">{refusal}</Alert>}
      <Stack direction="row" justifyContent="end" gap={1} mt={1}>
        {secondaryButton}
        <Button
          type="submit"
          variant="contained"
          color={destructive ? 'error' : 'primary'}
          loading={isSubmitting}>
          {submitLabel}
        </Button>
      </Stack>
    </>
  );
}
