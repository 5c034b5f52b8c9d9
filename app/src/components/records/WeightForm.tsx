import {
  ASSUMED_WEIGHT_KG,
  weightEntryOn,
  weightKgSchema,
  type Day,
} from '@village-walk/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {useForm} from '../../hooks/useForm';
import {useTask} from '../../hooks/useTask';
import {useFormat} from '../../locales/format';
import {useFigureBasis} from '../../stores/history';
import {deleteWeight, saveWeight} from '../../tasks/weight';
import {space} from '../../theme';
import {Card} from '../Card';
import {LeaveGuard} from '../LeaveGuard';
import {Notice} from '../Notice';
import {PillButton} from '../PillButton';
import {TextField} from '../TextField';

const schema = z.object({weightKg: weightKgSchema});

export function WeightForm({date}: {date: Day}) {
  const {t} = useTranslation();
  const format = useFormat();
  const entry = weightEntryOn(useFigureBasis().weights, date);
  const isLogged = entry?.date === date;
  const form = useForm(
    schema,
    {weightKg: isLogged ? entry.weightKg.toFixed(1) : ''},
    async ({weightKg}, {resetForm}) => {
      await saveWeight(date, weightKg);
      resetForm({
        values: {weightKg: weightKg.toFixed(1)},
        status: t('records.weight.saved'),
      });
    },
  );
  const removal = useTask(async () => {
    form.clearFailure();
    await deleteWeight(date);
    form.resetForm({
      values: {weightKg: ''},
      status: t('records.weight.deleted'),
    });
  });
  const failure = form.failure ?? removal.error;

  function save() {
    removal.clearError();
    form.setStatus(undefined);
    form.submitForm();
  }

  const weightInUse = entry
    ? t('records.weight.borrowed', {
        weight: format.kg(entry.weightKg),
        day: format.fullDay(entry.date),
      })
    : t('records.weight.assumed', {weight: format.kg(ASSUMED_WEIGHT_KG)});
  return (
    <Card>
      <TextField
        form={form}
        name="weightKg"
        label={t('records.weight.label')}
        hint={isLogged ? undefined : weightInUse}
        inputMode="decimal"
        onSubmitEditing={save}
      />
      <View style={styles.buttons}>
        <PillButton
          label={t('common.save')}
          busy={form.isSubmitting}
          onPress={save}
          style={styles.button}
        />
        <PillButton
          kind="secondary"
          label={t('common.delete')}
          disabled={!isLogged && !removal.error}
          onPress={removal.run}
          style={styles.button}
        />
      </View>
      <Notice tone="error" message={failure} />
      {!form.dirty && !failure && (
        <Notice tone="success" message={form.status} />
      )}
      <LeaveGuard unsaved={form.dirty} />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.md},
  button: {flexGrow: 1},
});
