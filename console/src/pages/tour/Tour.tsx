import {
  LANGUAGES,
  type StaffTourStop,
  tourStopInputSchema,
} from '@village-walk/core';
import {DataTable, TextInput} from 'react-admin';
import {request} from '../../api/request';
import {ActionsColumn} from '../../components/ActionsColumn';
import {ChangeDialog, NO_FIELDS} from '../../components/ChangeDialog';
import {Page} from '../../components/Page';
import {ServerList} from '../../components/ServerList';
import {TwoLines} from '../../components/TwoLines';
import {currentLanguage, texts} from '../../locales';
import {formatNumber} from '../../locales/format';
import {MissingPhotos} from './MissingPhotos';
import {Photo} from './Photo';
import {PhotoInput} from './PhotoInput';

const Column = DataTable.Col<StaffTourStop>;

function StopActions({stop}: {stop: StaffTourStop}) {
  const {tour: t, common} = texts();
  const {caption, cumulativeKm, photoCredit, photoUrl} = stop;
  const title = stop.prefectureName[currentLanguage()];
  const save = (body: object) =>
    request('PATCH', `tour-stops/${stop.id}`, body);
  return (
    <>
      {photoUrl && (
        <ChangeDialog
          destructive
          label={t.removePhoto}
          title={title}
          explanation={t.removePhotoExplanation}
          doneMessage={common.removed}
          schema={NO_FIELDS}
          submit={body => save({...body, photo: null})}
        />
      )}
      <ChangeDialog
        label={t.photo}
        title={title}
        explanation={t.photoExplanation}
        submitLabel={common.save}
        schema={tourStopInputSchema}
        defaultValues={{photoCredit: photoCredit ?? {}}}
        submit={save}>
        <PhotoInput savedUrl={photoUrl} />
        <TextInput source="photoCredit.author" label={t.author} />
        <TextInput
          source="photoCredit.licence"
          label={t.licence}
          helperText={t.licenceHelp}
        />
        <TextInput
          source="photoCredit.licenceUrl"
          type="url"
          label={t.licenceUrl}
        />
        <TextInput
          source="photoCredit.sourceUrl"
          type="url"
          label={t.sourceUrl}
        />
      </ChangeDialog>
      <ChangeDialog
        label={common.edit}
        title={title}
        schema={tourStopInputSchema}
        defaultValues={{caption, cumulativeKm}}
        submit={save}>
        {LANGUAGES.map(language => (
          <TextInput
            multiline
            key={language}
            source={`caption.${language}`}
            label={t.caption[language]}
          />
        ))}
        <TextInput source="cumulativeKm" label={t.km} helperText={t.kmHelp} />
      </ChangeDialog>
    </>
  );
}

export function Tour() {
  const t = texts().tour;
  const language = currentLanguage();
  return (
    <Page title={t.title} lead={t.lead}>
      <MissingPhotos />
      <ServerList resource="tour-stops" searchLabel={t.search}>
        <Column label={t.order} width={60} render={stop => stop.order} />
        <Column
          label={t.photo}
          width={120}
          render={stop => <Photo width={96} url={stop.photoUrl} />}
        />
        <Column
          label={t.prefecture}
          render={stop => (
            <TwoLines title={stop.prefectureName[language]}>
              {stop.caption[language]}
            </TwoLines>
          )}
        />
        <Column
          label={t.km}
          align="right"
          render={stop => formatNumber(stop.cumulativeKm)}
        />
        <ActionsColumn<StaffTourStop>
          render={stop => <StopActions stop={stop} />}
        />
      </ServerList>
    </Page>
  );
}
