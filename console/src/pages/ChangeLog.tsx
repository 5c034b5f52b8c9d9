import type {LoggedChange} from '@village-walk/core';
import {DataTable} from 'react-admin';
import {Page} from '../components/Page';
import {ServerList, type ServerListProps} from '../components/ServerList';
import {TownTime} from '../components/TownTime';
import {TwoLines} from '../components/TwoLines';
import {texts} from '../locales';
import {WalkerLink} from './walkers/WalkerLink';

const Column = DataTable.Col<LoggedChange>;

export function ChangeList(list: Omit<ServerListProps, 'resource'>) {
  const t = texts().changes;
  return (
    <ServerList resource="changes" empty={t.empty} {...list}>
      <Column label={t.when} render={({at}) => <TownTime at={at} />} />
      <Column label={t.who} render={change => change.username} />
      <Column
        label={t.what}
        render={({action, userId, nickname, subject}) => (
          <TwoLines title={t.actions[action]}>
            {userId && nickname && (
              <WalkerLink id={userId}>{nickname}</WalkerLink>
            )}{' '}
            {subject}
          </TwoLines>
        )}
      />
      <Column label={t.reason} width="30%" render={change => change.reason} />
    </ServerList>
  );
}

export function ChangeLog() {
  const t = texts().changes;
  return (
    <Page title={t.title} lead={t.lead}>
      <ChangeList searchLabel={t.search} />
    </Page>
  );
}
