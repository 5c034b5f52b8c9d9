import {
  savingsRateInputSchema,
  type StaffSavingsRate,
} from '@village-walk/core';
import {DataTable, TextInput} from 'react-admin';
import {useConfig} from '../../api/queries';
import {request} from '../../api/request';
import {useToday} from '../../api/useToday';
import {ActionsColumn} from '../../components/ActionsColumn';
import {CalendarInput} from '../../components/CalendarInput';
import {ChangeDialog} from '../../components/ChangeDialog';
import {Section} from '../../components/Page';
import {RemoveDialog} from '../../components/RemoveDialog';
import {ServerList} from '../../components/ServerList';
import {texts} from '../../locales';
import {formatDay} from '../../locales/format';

const Column = DataTable.Col<StaffSavingsRate>;

export function SavingsRates() {
  const t = texts().savings;
  const {savingsYenPerStep} = useConfig();
  const today = useToday();
  const add = (
    <ChangeDialog
      variant="contained"
      label={t.add}
      explanation={t.addExplanation}
      schema={savingsRateInputSchema}
      defaultValues={{from: today, yenPerStep: savingsYenPerStep}}
      submit={body => request('POST', 'savings-rates', body)}>
      <TextInput autoFocus source="yenPerStep" label={t.yenPerStep} />
      <CalendarInput type="date" source="from" label={t.from} />
    </ChangeDialog>
  );
  return (
    <Section title={t.title} lead={t.lead(savingsYenPerStep)} action={add}>
      <ServerList resource="savings-rates" empty={t.empty}>
        <Column label={t.from} render={rate => formatDay(rate.from)} />
        <Column
          label={t.yenPerStep}
          align="right"
          render={rate => rate.yenPerStep}
        />
        <ActionsColumn<StaffSavingsRate>
          render={rate => (
            <RemoveDialog
              name={formatDay(rate.from)}
              path={`savings-rates/${rate.id}`}
              explanation={t.removeExplanation}
            />
          )}
        />
      </ServerList>
    </Section>
  );
}
