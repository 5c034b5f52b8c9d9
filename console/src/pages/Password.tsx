import {passwordChangeSchema} from '@village-walk/core';
import {PasswordInput, useNotify, useRedirect} from 'react-admin';
import {request} from '../api/request';
import {Page} from '../components/Page';
import {Panel} from '../components/Panel';
import {ServerForm} from '../components/ServerForm';
import {texts} from '../locales';

export function Password() {
  const t = texts().account;
  const notify = useNotify();
  const redirect = useRedirect();

  async function change(passwords: object) {
    await request('PUT', 'password', passwords);
    notify(t.changed, {type: 'success'});
    redirect('/');
  }

  return (
    <Page title={t.changePassword} lead={t.changeLead}>
      <Panel sx={{maxWidth: '30rem'}}>
        <ServerForm schema={passwordChangeSchema} submit={change}>
          <PasswordInput
            source="password"
            label={t.currentPassword}
            autoComplete="current-password"
          />
          <PasswordInput
            source="newPassword"
            label={t.newPassword}
            helperText={t.newPasswordHelp}
            autoComplete="new-password"
          />
        </ServerForm>
      </Panel>
    </Page>
  );
}
