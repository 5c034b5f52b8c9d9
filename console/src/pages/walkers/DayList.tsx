import {Typography} from '@mui/material';
import {
  correctionSchema,
  reasonedSchema,
  type WalkerDay,
} from '@village-walk/core';
import {DataTable, TextInput} from 'react-admin';
import {request} from '../../api/request';
import {useToday} from '../../api/useToday';
import {ActionsColumn} from '../../components/ActionsColumn';
import {ChangeDialog} from '../../components/ChangeDialog';
import {ServerList, type ServerListProps} from '../../components/ServerList';
import {TwoLines} from '../../components/TwoLines';
import {texts} from '../../locales';
import {formatDay, formatNumber} from '../../locales/format';

const Column = DataTable.Col<WalkerDay>;

function DayActions({day}: {day: WalkerDay}) {
  const t = texts().days;
  if (day.date >= useToday()) {
    return (
      <Typography variant="caption" color="text.secondary" px={1.5}>
        {t.unfinished}
      </Typography>
    );
  }
  const path = `walkers/${day.userId}/corrections/${day.date}`;
  const title = `${day.nickname} · ${formatDay(day.date)}`;
  return (
    <>
      {day.correctionReason && (
        <ChangeDialog
          label={t.lift}
          title={title}
          explanation={t.liftExplanation(formatNumber(day.uploadedSteps))}
          schema={reasonedSchema}
          submit={body => request('DELETE', path, body)}
        />
      )}
      <ChangeDialog
        label={t.correct}
        title={title}
        explanation={t.correctExplanation}
        reasonHelp={t.reasonIsShown}
        schema={correctionSchema}
        defaultValues={{steps: day.steps, reason: day.correctionReason}}
        submit={body => request('PUT', path, body)}>
        <TextInput autoFocus source="steps" label={t.rightSteps} />
      </ChangeDialog>
    </>
  );
}

/** Days and their corrections. `children` are columns to put first. */
export function DayList({children, ...list}: ServerListProps) {
  const t = texts().days;
  return (
    <ServerList {...list}>
      {children}
      <Column label={t.date} render={day => formatDay(day.date)} />
      <Column
        label={t.uploaded}
        align="right"
        render={day => formatNumber(day.uploadedSteps)}
      />
      <Column
        label={t.correction}
        render={({steps, correctionReason}) =>
          correctionReason && (
            <TwoLines title={formatNumber(steps)}>{correctionReason}</TwoLines>
          )
        }
      />
      <ActionsColumn<WalkerDay> render={day => <DayActions day={day} />} />
    </ServerList>
  );
}
