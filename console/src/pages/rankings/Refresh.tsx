import {Alert, Button} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import type {RefreshStatus} from '@village-walk/core';
import {useNotify, useRefresh} from 'react-admin';
import {useServerData} from '../../api/queries';
import {request} from '../../api/request';
import {TownTime} from '../../components/TownTime';
import {texts} from '../../locales';

export function LastRefresh() {
  const last =
    useServerData<RefreshStatus>('rankings/refresh').data?.lastRefresh;
  return (
    last && (
      <Alert severity={last.outcome === 'succeeded' ? 'success' : 'error'}>
        {texts().rankings[last.outcome]}
        <TownTime at={last.finishedAt} />
      </Alert>
    )
  );
}

export function RefreshNowButton() {
  const notify = useNotify();
  const reload = useRefresh();
  const {mutate, isPending} = useMutation({
    networkMode: 'always',
    mutationFn: () => request('POST', 'rankings/refresh', {}),
    onError: error => notify(error.message, {type: 'error'}),
    onSettled: reload,
  });
  return (
    <Button variant="contained" loading={isPending} onClick={() => mutate()}>
      {texts().rankings.refresh}
    </Button>
  );
}
