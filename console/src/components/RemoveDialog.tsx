import {request} from '../api/request';
import {texts} from '../locales';
import {ChangeDialog, NO_FIELDS} from './ChangeDialog';

/** The `ChangeDialog` props that every removal shares. */
export function removalOf(name: string) {
  const t = texts().common;
  return {
    destructive: true,
    label: t.remove,
    title: t.removeTitle(name),
    doneMessage: t.removed,
  };
}

interface Props {
  name: string;
  path: string;
  explanation: string;
}

export function RemoveDialog({name, path, explanation}: Props) {
  return (
    <ChangeDialog
      {...removalOf(name)}
      explanation={explanation}
      schema={NO_FIELDS}
      submit={body => request('DELETE', path, body)}
    />
  );
}
