import {OUTSIDE_AREA} from '@village-walk/core';
import type {FormikProps} from 'formik';
import {useTranslation} from 'react-i18next';
import {useFreshTown} from '../../hooks/useFreshTown';
import {FieldFrame} from '../FieldFrame';
import {Loading} from '../Loading';
import {Notice} from '../Notice';
import {PickerField} from '../PickerField';
import {PillButton} from '../PillButton';
import type {ProfileValues} from './values';

export function AreaField<Values extends ProfileValues>({
  form,
}: {
  form: FormikProps<Values>;
}) {
  const {t} = useTranslation();
  const {areas, error, retry} = useFreshTown();
  const field = {
    form,
    name: 'areaId',
    label: t('onboarding.fields.area'),
  } as const;
  if (!areas) {
    return (
      <FieldFrame {...field}>
        {error ? (
          <Notice tone="error" message={error}>
            <PillButton label={t('common.retry')} onPress={retry} />
          </Notice>
        ) : (
          <Loading />
        )}
      </FieldFrame>
    );
  }
  return (
    <PickerField
      {...field}
      options={[
        ...areas.map(area => ({value: area.id, label: area.name})),
        {value: OUTSIDE_AREA, label: t('onboarding.fields.outside')},
      ]}
    />
  );
}
