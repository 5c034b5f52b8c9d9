import {
  Button,
  type ButtonProps,
  Dialog,
  DialogContent,
  DialogContentText,
  DialogTitle,
} from '@mui/material';
import {type Ref, useRef, useState} from 'react';
import {useNotify, useRefresh, useTranslate} from 'react-admin';
import {flushSync} from 'react-dom';
import {useFormState} from 'react-hook-form';
import {z} from 'zod';
import {texts} from '../locales';
import {ReasonInput, withReason} from './ReasonInput';
import {ServerForm, type ServerFormProps} from './ServerForm';

/** The schema of a change that needs only a confirmation. */
export const NO_FIELDS = z.object({});

interface Props<Values> extends ServerFormProps<Values> {
  /** On the button that opens the dialog. */
  label: string;
  variant?: ButtonProps['variant'];
  title?: string;
  /** What will happen. With it, the form's button repeats `label`. */
  explanation?: string;
  doneMessage?: string;
  /** In place of the reload, when the page itself is gone. */
  onDone?: () => void;
  /** Where the reason goes further than the change log. */
  reasonHelp?: string;
}

/** A button that asks for a change's details and reason, then reloads the page's data. */
export function ChangeDialog<Values>({
  label,
  variant,
  title = label,
  explanation,

  doneMessage = texts().common.saved,
  onDone,
  reasonHelp,
  schema,
  submit,
  children,
  ...form
}: Props<Values>) {
  const [isOpen, setOpen] = useState(false);
  const cancelButton = useRef<HTMLButtonElement>(null);
  const notify = useNotify();
  const refresh = useRefresh();

  async function submitAndClose(values: Values) {
    await submit(values);
    // An edited form blocks any redirect for as long as it is mounted.
    flushSync(() => setOpen(false));
    notify(doneMessage, {type: 'success'});
    (onDone ?? refresh)();
  }

  return (
    <>
      <Button
        aria-haspopup="dialog"
        variant={variant}
        color={form.destructive ? 'error' : 'primary'}
        onClick={() => setOpen(true)}>
        {label}
      </Button>
      {isOpen && (
        <Dialog open fullWidth onClose={() => cancelButton.current?.click()}>
          <DialogTitle>{title}</DialogTitle>
          <DialogContent>
            <DialogContentText mb={explanation ? 3 : 1}>
              {explanation}
            </DialogContentText>
            <ServerForm
              submitLabel={explanation && label}
              {...form}
              schema={withReason(schema)}
              warnWhenUnsavedChanges
              submit={submitAndClose}
              secondaryButton={
                <CancelButton ref={cancelButton} close={() => setOpen(false)} />
              }>
              {children}
              <ReasonInput schema={schema} help={reasonHelp} />
            </ServerForm>
          </DialogContent>
        </Dialog>
      )}
    </>
  );
}

function CancelButton({
  ref,
  close,
}: {
  ref: Ref<HTMLButtonElement>;
  close: () => void;
}) {
  const {dirtyFields} = useFormState();
  const translate = useTranslate();
  const mayDiscard = () =>
    Object.keys(dirtyFields).length === 0 ||
    // The same question that react-admin asks on leaving a page.
    // eslint-disable-next-line no-alert
    window.confirm(translate('ra.message.unsaved_changes'));
  return (
    <Button ref={ref} onClick={() => mayDiscard() && close()}>
      {texts().common.cancel}
    </Button>
  );
}
