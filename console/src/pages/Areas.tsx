import {
  type Area,
  areaInputSchema,
  areaRemovalSchema,
  OUTSIDE_AREA,
  type StaffArea,
} from '@village-walk/core';
import {DataTable, TextInput} from 'react-admin';
import {useServerData} from '../api/queries';
import {request, withQuery} from '../api/request';
import {ActionsColumn} from '../components/ActionsColumn';
import {ChangeDialog} from '../components/ChangeDialog';
import {ChoiceInput} from '../components/ChoiceInput';
import {Page} from '../components/Page';
import {removalOf, RemoveDialog} from '../components/RemoveDialog';
import {ServerList} from '../components/ServerList';
import {texts} from '../locales';
import {formatNumber} from '../locales/format';

const Column = DataTable.Col<StaffArea>;

function DestinationInput({leaving}: {leaving: Area}) {
  const {areas: t, walkers} = texts();
  const areas = useServerData<Area[]>('/areas').data ?? [];
  const choices = [
    ...areas.filter(area => area.id !== leaving.id),
    {id: OUTSIDE_AREA, name: walkers.outside},
  ];
  return (
    <ChoiceInput
      source="moveTo"
      label={t.moveTo}
      choices={choices}
      helperText=" "
    />
  );
}

function AreaActions({area}: {area: StaffArea}) {
  const {areas: t, common} = texts();
  const path = `areas/${area.id}`;
  return (
    <>
      <ChangeDialog
        label={common.edit}
        title={area.name}
        schema={areaInputSchema}
        defaultValues={area}
        submit={body => request('PATCH', path, body)}>
        <TextInput autoFocus source="name" label={t.name} />
        <TextInput
          source="sortOrder"
          label={t.order}
          helperText={t.orderHelp}
        />
      </ChangeDialog>
      {area.residentCount === 0 ? (
        <RemoveDialog
          name={area.name}
          path={path}
          explanation={t.removeEmpty}
        />
      ) : (
        <ChangeDialog
          {...removalOf(area.name)}
          explanation={t.removeInhabited(formatNumber(area.residentCount))}
          schema={areaRemovalSchema}
          submit={({moveTo, ...body}) =>
            request('DELETE', withQuery(path, {moveTo}), body)
          }>
          <DestinationInput leaving={area} />
        </ChangeDialog>
      )}
    </>
  );
}

export function Areas() {
  const t = texts().areas;
  const add = (
    <ChangeDialog
      variant="contained"
      label={t.add}
      schema={areaInputSchema}
      submit={body => request('POST', 'areas', body)}>
      <TextInput autoFocus source="name" label={t.name} />
    </ChangeDialog>
  );
  return (
    <Page title={t.title} lead={t.lead} action={add}>
      <ServerList resource="areas" searchLabel={t.search} empty={t.empty}>
        <Column label={t.order} width={100} render={area => area.sortOrder} />
        <Column label={t.name} render={area => <b>{area.name}</b>} />
        <Column
          label={t.residents}
          align="right"
          render={area => formatNumber(area.residentCount)}
        />
        <ActionsColumn<StaffArea>
          render={area => <AreaActions area={area} />}
        />
      </ServerList>
    </Page>
  );
}
