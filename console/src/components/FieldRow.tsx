import {styled} from '@mui/material';

/** Fields side by side, as far as they fit. */
export const FieldRow = styled('div')({
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fit, minmax(14rem, 1fr))',
  alignItems: 'start',
  gap: 16,
});
