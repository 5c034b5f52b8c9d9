import {Stack} from '@mui/material';
import type {ReactNode} from 'react';
import {DataTable, type RaRecord} from 'react-admin';
import {texts} from '../locales';

export function ActionsColumn<Row extends RaRecord>({
  render,
}: {
  render: (row: Row) => ReactNode;
}) {
  return (
    <DataTable.Col<Row>
      label={texts().common.actions}
      align="right"
      render={row => (
        <Stack direction="row" justifyContent="end" mr={-1.5}>
          {render(row)}
        </Stack>
      )}
    />
  );
}
