import {Stack} from '@mui/material';
import {reasonedSchema, type StaffWalker} from '@village-walk/core';
import {useRedirect} from 'react-admin';
import {request} from '../../api/request';
import {ChangeDialog} from '../../components/ChangeDialog';
import {texts} from '../../locales';

export function WalkerActions({walker}: {walker: StaffWalker}) {
  const t = texts().walkers;
  const redirect = useRedirect();
  const path = `walkers/${walker.id}`;
  const isOut = walker.excludedFromRankings;
  const dialog = {
    variant: 'outlined',
    title: walker.nickname,
    schema: reasonedSchema,
  } as const;
  return (
    <Stack direction="row" flexWrap="wrap" gap={1.5} mt={3}>
      <ChangeDialog
        {...dialog}
        label={t.resetNickname}
        explanation={t.resetExplanation}
        submit={body => request('POST', `${path}/reset-nickname`, body)}
      />
      <ChangeDialog
        {...dialog}
        label={isOut ? t.include : t.exclude}
        explanation={isOut ? t.includeExplanation : t.excludeExplanation}
        submit={body =>
          request('PUT', `${path}/exclusion`, {...body, excluded: !isOut})
        }
      />
      <ChangeDialog
        {...dialog}
        destructive
        label={t.delete}
        explanation={t.deleteExplanation}
        doneMessage={t.deleted}
        submit={body => request('DELETE', path, body)}
        onDone={() => redirect('/walkers')}
      />
    </Stack>
  );
}
