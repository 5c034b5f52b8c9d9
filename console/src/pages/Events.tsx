import {Chip} from '@mui/material';
import {eventFormSchema, type TownEvent} from '@village-walk/core';
import {BooleanInput, DataTable, TextInput} from 'react-admin';
import {useConfig} from '../api/queries';
import {request} from '../api/request';
import {ActionsColumn} from '../components/ActionsColumn';
import {CalendarInput} from '../components/CalendarInput';
import {ChangeDialog, NO_FIELDS} from '../components/ChangeDialog';
import {FieldRow} from '../components/FieldRow';
import {Page} from '../components/Page';
import {RemoveDialog} from '../components/RemoveDialog';
import {ServerList} from '../components/ServerList';
import {TownTime} from '../components/TownTime';
import {TwoLines} from '../components/TwoLines';
import {texts} from '../locales';

const Column = DataTable.Col<TownEvent>;

function EventInputs() {
  const t = texts().events;
  const {timeZone} = useConfig();
  return (
    <>
      <TextInput autoFocus source="title" label={t.name} />
      <FieldRow>
        <CalendarInput
          type="datetime-local"
          source="startsAt"
          label={t.starts}
          helperText={t.zone(timeZone)}
        />
        <CalendarInput type="datetime-local" source="endsAt" label={t.ends} />
      </FieldRow>
      <TextInput source="placeName" label={t.place} />
      <TextInput
        multiline
        minRows={3}
        source="description"
        label={t.description}
      />
      <BooleanInput
        source="published"
        label={t.showInApp}
        helperText={t.showInAppHelp}
      />
    </>
  );
}

function EventActions({event}: {event: TownEvent}) {
  const {events: t, common} = texts();
  const path = `events/${event.id}`;
  return (
    <>
      {!event.published && (
        <ChangeDialog
          label={t.publish}
          title={event.title}
          explanation={t.publishExplanation}
          schema={NO_FIELDS}
          submit={body => request('PATCH', path, {...body, published: true})}
        />
      )}
      <ChangeDialog
        label={common.edit}
        title={event.title}
        schema={eventFormSchema}
        defaultValues={{
          ...event,
          startsAt: event.localStart,
          endsAt: event.localEnd,
        }}
        submit={body => request('PATCH', path, body)}>
        <EventInputs />
      </ChangeDialog>
      <RemoveDialog
        name={event.title}
        path={path}
        explanation={t.removeExplanation}
      />
    </>
  );
}

export function Events() {
  const t = texts().events;
  const add = (
    <ChangeDialog
      variant="contained"
      label={t.add}
      schema={eventFormSchema}
      submit={body => request('POST', 'events', body)}>
      <EventInputs />
    </ChangeDialog>
  );
  return (
    <Page title={t.title} lead={t.lead} action={add}>
      <ServerList resource="events" searchLabel={t.search} empty={t.empty}>
        <Column
          label={t.name}
          render={event => (
            <TwoLines title={event.title}>{event.placeName}</TwoLines>
          )}
        />
        <Column
          label={t.starts}
          render={event => <TownTime at={event.startsAt} />}
        />
        <Column
          label={t.state}
          render={({published}) =>
            published ? (
              <Chip color="success" label={t.published} />
            ) : (
              <Chip label={t.draft} />
            )
          }
        />
        <ActionsColumn<TownEvent>
          render={event => <EventActions event={event} />}
        />
      </ServerList>
    </Page>
  );
}
