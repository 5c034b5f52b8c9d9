import type {Day} from '@village-walk/core';
import {sql} from 'kysely';
import type {Clock} from '../clock';
import type {Db} from '../db/connect';
import {requireBegunDay} from './acceptedDays';
import type {WeightRow} from './tables';

export interface WeightEdit {
  walkerId: number;
  date: Day;
  /** Null deletes. */
  weightKg: number | null;
  /** Without one, the edit counts as the day's newest. */
  editOrder?: number;
}

export async function writeWeight(
  db: Db,
  clock: Clock,
  {walkerId, date, weightKg, editOrder}: WeightEdit,
): Promise<void> {
  requireBegunDay(clock, date);
  const edit = {weightKg, updatedAt: clock.now()};
  const order = editOrder ?? sql<number>`weights."editOrder" + 1`;
  await db
    .insertInto('weights')
    .values({walkerId, date, ...edit, editOrder: editOrder ?? 0})
    .onConflict(day =>
      day
        .columns(['walkerId', 'date'])
        .doUpdateSet({...edit, editOrder: order})
        .where('weights.editOrder', '<', order),
    )
    .execute();
}

/** The rows of these days, and the nearest entry on each side, oldest first. */
export async function listWeightsAround(
  db: Db,
  walkerId: number,
  first: Day,
  last: Day,
): Promise<WeightRow[]> {
  const entries = sql`weights where "walkerId" = ${walkerId} and "weightKg" is not null`;
  const {rows} = await sql<WeightRow>`
    select * from weights
    where "walkerId" = ${walkerId}
      and date >= coalesce((select max(date) from ${entries} and date <= ${first}), ${first})
      and date <= coalesce((select min(date) from ${entries} and date >= ${last}), ${last})
    order by date`.execute(db);
  return rows;
}
