import {Avatar, Stack} from '@mui/material';
import {
  colors,
  PERIODS,
  type RankingEntry,
  ranksTeams,
  teamOfScope,
} from '@village-walk/core';
import {DataTable, Form} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {ChoiceInput} from '../../components/ChoiceInput';
import {FieldRow} from '../../components/FieldRow';
import {Page} from '../../components/Page';
import {Panel} from '../../components/Panel';
import {ServerList} from '../../components/ServerList';
import {texts} from '../../locales';
import {formatNumber} from '../../locales/format';
import {LastRefresh, RefreshNowButton} from './Refresh';
import {ScopeInputs} from './ScopeInputs';

const Column = DataTable.Col<RankingEntry>;

function Rank({rank}: {rank: number}) {
  const bgcolor = colors.medals[rank - 1] ?? 'transparent';
  return (
    <Avatar
      sx={{
        bgcolor,
        color: 'text.primary',
        fontSize: '1rem',
        fontWeight: 700,
        width: 'fit-content',
        minWidth: 40,
      }}>
      {formatNumber(rank)}
    </Avatar>
  );
}

function ChosenRanking() {
  const t = texts().rankings;
  const {scope, scopeId, span} = useWatch();
  const [when, period] = span.split(' ');
  const emptyPeriod = scope === 'group' ? t.noGroups : t.empty;
  return (
    <ServerList
      resource="rankings"
      filter={{scope, scopeId, period, previous: when === 'previous'}}
      empty={teamOfScope(scope) && !scopeId ? t.chooseTeam : emptyPeriod}>
      <Column
        label={t.rank}
        width={100}
        render={row => <Rank rank={row.rank} />}
      />
      <Column label={t.name} render={row => row.label} />
      {ranksTeams(scope) && (
        <Column
          label={t.membersCounted}
          align="right"
          render={row => formatNumber(row.membersCounted ?? 0)}
        />
      )}
      <Column
        label={ranksTeams(scope) ? t.meanSteps : t.steps}
        align="right"
        render={row => <b>{formatNumber(row.steps)}</b>}
      />
    </ServerList>
  );
}

export function Rankings() {
  const t = texts().rankings;
  const spans = (['current', 'previous'] as const).flatMap(when =>
    PERIODS.map(period => ({id: `${when} ${period}`, name: t[when][period]})),
  );
  return (
    <Page title={t.title} lead={t.lead} action={<RefreshNowButton />}>
      <LastRefresh />
      <Form defaultValues={{scope: 'individual-all', span: 'current day'}}>
        <Stack gap={3}>
          <Panel>
            <FieldRow>
              <ScopeInputs />
              <ChoiceInput source="span" label={t.period} choices={spans} />
            </FieldRow>
          </Panel>
          <ChosenRanking />
        </Stack>
      </Form>
    </Page>
  );
}
