import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {Card} from '../../components/Card';
import {ConfirmedButton} from '../../components/ConfirmedButton';
import {IconDisc} from '../../components/IconDisc';
import {Notice} from '../../components/Notice';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {deleteAccount} from '../../tasks/account';

export function DeleteAccount({navigation}: ScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.delete.title')}>
      <Card>
        <IconDisc icon="account-remove" />
        <Text>{t('settings.delete.effect')}</Text>
        <Text>{t('settings.delete.kept')}</Text>
      </Card>
      <Notice message={t('settings.delete.changingPhones')}>
        <PillButton
          kind="secondary"
          label={t('settings.transfer.title')}
          onPress={() => navigation.replace('Transfer')}
        />
      </Notice>
      <ConfirmedButton
        kind="danger"
        label={t('settings.delete.start')}
        title={t('settings.delete.question')}
        message={t('settings.delete.final')}
        confirmLabel={t('settings.delete.confirm')}
        task={deleteAccount}
      />
    </Screen>
  );
}
