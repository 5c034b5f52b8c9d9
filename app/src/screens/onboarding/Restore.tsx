import {transferRedeemSchema} from '@village-walk/core';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {Card} from '../../components/Card';
import {LeaveGuard} from '../../components/LeaveGuard';
import {Notice} from '../../components/Notice';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import {CODE_INPUT, TextField} from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {restoreAccount} from '../../tasks/signIn';

export function Restore() {
  const {t} = useTranslation();
  const form = useForm(
    transferRedeemSchema,
    {code: '', pin: ''},
    restoreAccount,
  );
  return (
    <Screen title={t('onboarding.restore.title')}>
      <Text>{t('onboarding.restore.intro')}</Text>
      <Card>
        <TextField
          form={form}
          name="code"
          label={t('settings.transfer.code')}
          {...CODE_INPUT}
        />
        <TextField
          form={form}
          name="pin"
          label={t('settings.transfer.pin')}
          inputMode="numeric"
          onSubmitEditing={form.submitForm}
        />
      </Card>
      <Notice tone="error" message={form.failure} />
      <PillButton
        label={t('onboarding.restore.submit')}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
      <Text>{t('onboarding.restore.after')}</Text>
      <LeaveGuard unsaved={form.dirty} />
    </Screen>
  );
}
