import {SelectInput, type SelectInputProps} from 'react-admin';

/** A drop-down with no blank choice. */
export function ChoiceInput(props: SelectInputProps) {
  return (
    <SelectInput
      isRequired
      fullWidth
      variant="outlined"
      margin="none"
      translateChoice={false}
      helperText={false}
      {...props}
    />
  );
}
