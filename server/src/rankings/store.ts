import {setImmediate} from 'node:timers/promises';
import {deserialize, serialize} from 'node:v8';
import {type RefreshStatus, toTimestamp} from '@village-walk/core';
import type {NotNull} from 'kysely';
import type {Clock} from '../clock';
import type {Instant} from '../db/columns';
import type {Db} from '../db/connect';
import type {Rankings} from './compute';

const PART_BYTES = 2 ** 20;

const served = (db: Db) =>
  db
    .selectFrom('rankingRefreshes')
    .select('id')
    .where('outcome', '=', 'succeeded')
    .orderBy('id', 'desc')
    .limit(1);

export const servedRefreshId = async (db: Db) =>
  (await served(db).executeTakeFirst())?.id;

/** One statement, so that a refresh that ends meanwhile takes no part away. */
export async function loadRankings(db: Db): Promise<Rankings> {
  const parts = await db
    .selectFrom('rankingParts')
    .select('bytes')
    .where('refreshId', '=', served(db))
    .orderBy('byteOffset')
    .execute();
  return deserialize(Buffer.concat(parts.map(part => part.bytes)));
}

/** Stores rankings unseen, then serves them by one update. Returns their id. */
export async function publishRankings(
  db: Db,
  clock: Clock,
  rankings: Rankings,
): Promise<number> {
  const {id} = await db
    .insertInto('rankingRefreshes')
    .values({startedAt: rankings.computedAt})
    .returning('id')
    .executeTakeFirstOrThrow();
  const whole = serialize(rankings);
  for (let at = 0; at < whole.length; at += PART_BYTES) {
    const bytes = whole.subarray(at, at + PART_BYTES);
    await db
      .insertInto('rankingParts')
      .values({refreshId: id, byteOffset: at, bytes})
      .execute();
    await setImmediate();
  }
  await db
    .updateTable('rankingRefreshes')
    .set({outcome: 'succeeded', finishedAt: clock.now()})
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('rankingRefreshes').where('id', '<', id).execute();
  return id;
}

export async function recordFailure(db: Db, clock: Clock, startedAt: Instant) {
  await db
    .deleteFrom('rankingRefreshes')
    .where('outcome', 'is', null)
    .execute();
  await db
    .insertInto('rankingRefreshes')
    .values({startedAt, finishedAt: clock.now(), outcome: 'failed'})
    .execute();
}

export async function readRefreshStatus(db: Db): Promise<RefreshStatus> {
  const last = await db
    .selectFrom('rankingRefreshes')
    .selectAll()
    .where('outcome', 'is not', null)
    .$narrowType<{outcome: NotNull; finishedAt: NotNull}>()
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    lastRefresh: last
      ? {
          startedAt: toTimestamp(last.startedAt),
          finishedAt: toTimestamp(last.finishedAt),
          outcome: last.outcome,
        }
      : null,
  };
}
