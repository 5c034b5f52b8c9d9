import {Card, Typography} from '@mui/material';
import type {ReactNode} from 'react';
import {
  DataTable,
  FilterLiveForm,
  ListBase,
  Pagination,
  TextInput,
  useListContext,
} from 'react-admin';
import {texts} from '../locales';
import {Loaded} from './Loaded';

export interface ServerListProps {
  /** The list's path in the staff API. */
  resource: string;
  filter?: object;
  perPage?: number;
  /** Adds a search box with this label. */
  searchLabel?: string;
  /** Says why there is nothing, and what to do. */
  empty?: string;
  /** `DataTable.Col` elements. */
  children?: ReactNode;
}

/** A table that the server pages and searches. */
export function ServerList({
  resource,
  filter,
  perPage = 25,
  ...view
}: ServerListProps) {
  return (
    <ListBase
      key={JSON.stringify([resource, filter])}
      resource={resource}
      filter={filter}
      perPage={perPage}
      // A search stays in the address, so that Back returns to its results.
      disableSyncWithLocation={!view.searchLabel}
      storeKey={false}
      // The table shows its own failure, with a way to retry.
      queryOptions={{onError: () => {}}}>
      <Table {...view} />
    </ListBase>
  );
}

function Table({
  searchLabel,
  empty,
  children,
}: Omit<ServerListProps, 'resource'>) {
  const list = useListContext();
  const nothing = (
    <Typography color="text.secondary" textAlign="center" px={3} py={6}>
      {list.filterValues.q ? texts().common.noMatch : empty}
    </Typography>
  );
  return (
    <Card>
      {searchLabel && (
        <FilterLiveForm>
          <TextInput
            source="q"
            type="search"
            label={searchLabel}
            helperText={false}
            sx={{m: 2, width: 'min(26rem, 100% - 32px)'}}
          />
        </FilterLiveForm>
      )}
      <Loaded query={list}>
        {() => (
          <DataTable bulkActionButtons={false} rowClick={false} empty={nothing}>
            {children}
          </DataTable>
        )}
      </Loaded>
      {(list.total ?? 0) > list.perPage && (
        <Pagination rowsPerPageOptions={[]} />
      )}
    </Card>
  );
}
