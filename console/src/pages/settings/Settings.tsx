import {
  LANGUAGES,
  settingsInputSchema,
  type TownSettings,
} from '@village-walk/core';
import {TextInput} from 'react-admin';
import {useServerData} from '../../api/queries';
import {request} from '../../api/request';
import {ChangeDialog} from '../../components/ChangeDialog';
import {Facts} from '../../components/Facts';
import {Loaded} from '../../components/Loaded';
import {Page, Section} from '../../components/Page';
import {Panel} from '../../components/Panel';
import {texts} from '../../locales';
import {SavingsRates} from './SavingsRates';

function Municipality({settings}: {settings: TownSettings}) {
  const {settings: t, common} = texts();
  const edit = (
    <ChangeDialog
      variant="contained"
      label={common.edit}
      title={t.municipality}
      schema={settingsInputSchema}
      defaultValues={settings}
      submit={body => request('PATCH', 'settings', body)}>
      <TextInput
        autoFocus
        source="municipalityName"
        label={t.municipalityName}
      />
      <TextInput
        multiline
        source="contact"
        label={t.contact}
        helperText={t.contactHelp}
      />
      {LANGUAGES.map(language => (
        <TextInput
          multiline
          minRows={3}
          key={language}
          source={`privacyNotice.${language}`}
          label={t.privacyNotice[language]}
          helperText={t.privacyHelp}
        />
      ))}
    </ChangeDialog>
  );
  return (
    <Section title={t.municipality} lead={t.lead} action={edit}>
      <Panel>
        <Facts
          facts={[
            [t.municipalityName, settings.municipalityName || t.notSet],
            [t.contact, settings.contact || t.notSet],
            [t.privacyNotice.ja, settings.privacyNotice.ja || t.standardNotice],
            [t.privacyNotice.en, settings.privacyNotice.en || t.standardNotice],
          ]}
        />
      </Panel>
    </Section>
  );
}

export function Settings() {
  const query = useServerData<TownSettings>('settings');
  return (
    <Page title={texts().settings.title}>
      <Loaded query={query}>
        {settings => <Municipality settings={settings} />}
      </Loaded>
      <SavingsRates />
    </Page>
  );
}
