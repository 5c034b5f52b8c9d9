import {QueryClient, useQuery, useSuspenseQuery} from '@tanstack/react-query';
import type {Config} from '@village-walk/core';
import {useEffect} from 'react';
import {useLogoutIfAccessDenied} from 'react-admin';
import {request} from './request';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: false,
      // A closed office network may report itself offline.
      networkMode: 'always',
      // Coming back to the tab must not replace a half-filled form.
      refetchOnWindowFocus: false,
    },
  },
});

const reading = <Reply>(path: string) => ({
  queryKey: [path],
  queryFn: () => request<Reply>('GET', path),
});

export function useServerData<Reply>(path: string) {
  const query = useQuery(reading<Reply>(path));
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  useEffect(() => {
    if (query.error) {
      logoutIfAccessDenied(query.error);
    }
  }, [query.error, logoutIfAccessDenied]);
  return query;
}

export const useConfig = (): Config =>
  useSuspenseQuery({...reading<Config>('/config'), staleTime: Infinity}).data;
