import {TextInput, type TextInputProps} from 'react-admin';

/** Keeps the text as picked: react-admin's own inputs apply the browser's zone. */
export function CalendarInput(
  props: TextInputProps & {type: 'date' | 'datetime-local'},
) {
  return <TextInput {...props} slotProps={{inputLabel: {shrink: true}}} />;
}
