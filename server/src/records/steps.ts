import {capSteps, type DayUpload} from '@village-walk/core';
import {sql} from 'kysely';
import type {Context} from '../context';
import {withSharedCommit} from '../db/sharedCommit';
import type {StepRow} from './tables';

const takenWithHigherCount = (column: keyof StepRow) => `
  "${column}" = case when excluded."uploadedSteps" > records."uploadedSteps"
    then coalesce(excluded."${column}", records."${column}")
    else records."${column}" end`;

// A day's boundaries go with its count: they say which moments it covers.
const KEEP_HIGHEST = sql.raw(`
  on conflict ("walkerId", date) do update set
    steps = case when records."correctionReason" is null and excluded.steps > records.steps
      then excluded.steps else records.steps end,
    ${takenWithHigherCount('uploadedSteps')},
    ${takenWithHigherCount('startsAt')},
    ${takenWithHigherCount('endsAt')},
    ${takenWithHigherCount('updatedAt')}`);

const toInstant = (timestamp?: string) =>
  timestamp ? Date.parse(timestamp) : null;

/** One statement may name a row once, and one order keeps two from deadlocking. */
function highestOfEachDay(uploads: DayUpload[]): DayUpload[] {
  const sorted = uploads.toSorted(
    (a, b) => a.date.localeCompare(b.date) || a.steps - b.steps,
  );
  return sorted.filter(({date}, index) => date !== sorted[index + 1]?.date);
}

/** Gives each day's row as it now stands. */
export async function storeSteps(
  context: Context,
  walkerId: number,
  uploads: DayUpload[],
): Promise<StepRow[]> {
  if (uploads.length === 0) {
    return [];
  }
  const values = highestOfEachDay(uploads).map(
    ({date, steps, startsAt, endsAt}) => sql`(
      ${walkerId}, ${date}, ${capSteps(steps)}, ${capSteps(steps)},
      ${toInstant(startsAt)}, ${toInstant(endsAt)}, ${context.clock.now()})`,
  );
  const upsert = sql<StepRow>`
    insert into records
      ("walkerId", date, steps, "uploadedSteps", "startsAt", "endsAt", "updatedAt")
    values ${sql.join(values)} ${KEEP_HIGHEST}
    returning *`;
  const {rows} = await withSharedCommit(context, db => upsert.execute(db));
  return rows;
}
