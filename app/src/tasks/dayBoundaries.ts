import {
  type DailyRecord,
  type Day,
  listDays,
  localDay,
  shiftDay,
  type SyncReply,
  SYNC_WINDOW_DAYS,
} from '@village-walk/core';
import {parseISO} from 'date-fns/parseISO';
import type {DaySpan} from '../services/health/types';
import type {Ledger} from '../stores/records';

type Spans = Ledger['spans'];

/** Zones lie up to 26 hours apart, so a moment's date can differ by this much. */
const ZONE_SPREAD_DAYS = 2;

/** A window for this phone, and one more for a phone that takes over. */
const EARLIER_SPANS_KEPT = 2 * SYNC_WINDOW_DAYS + ZONE_SPREAD_DAYS;

const localMidnight = (day: Day) => parseISO(day).getTime();
const earliest = (...days: Day[]) => days.reduce((a, b) => (b < a ? b : a));
const latest = (...days: Day[]) => days.reduce((a, b) => (b > a ? b : a));

/**
 * A day with counted steps never gives up a moment, since another day would
 * count it again. Days with none follow the present zone, in the gaps between.
 */
function startOf(day: Day, counted: Spans, today: Day): number {
  const dayBefore = shiftDay(day, -1);
  // Today may grow, so that it lasts until midnight after a flight west.
  const fixed =
    counted[day]?.startsAt ??
    (dayBefore === today ? undefined : counted[dayBefore]?.endsAt);
  return (
    fixed ??
    Object.entries(counted).reduce(
      (start, [date, {startsAt, endsAt}]) =>
        date < day ? Math.max(start, endsAt) : Math.min(start, startsAt),
      localMidnight(day),
    )
  );
}

/** The days to read now, oldest first, each ending where the next begins. */
export function spansToRead(
  counted: Spans,
  readThrough: Day,
  now: number,
): DaySpan[] {
  const today = localDay(now);
  const first = latest(
    earliest(
      shiftDay(today, 1 - SYNC_WINDOW_DAYS),
      shiftDay(readThrough, -ZONE_SPREAD_DAYS),
    ),
    // A clock set back must not reach days whose spans are forgotten.
    shiftDay(readThrough, -SYNC_WINDOW_DAYS),
  );
  // After a flight west, a date later than today may have begun already.
  const begun = Object.keys(counted).filter(
    day => counted[day]!.startsAt <= now,
  );
  return listDays(first, latest(today, ...begun))
    .map(date => ({
      date,
      startsAt: startOf(date, counted, today),
      endsAt: startOf(shiftDay(date, 1), counted, today),
    }))
    .filter(span => span.startsAt < span.endsAt);
}

/**
 * The unsent counts that share moments with another day on the server. A phone
 * makes them when its storage is older than its uploads, as after a restore.
 */
export function findMiscutDays(
  {unsentSteps, spans}: Ledger,
  serverDays: DailyRecord[],
): Day[] {
  return Object.entries(spans)
    .filter(
      ([day, span]) =>
        unsentSteps[day] &&
        serverDays.some(
          ({date, startsAt, endsAt}) =>
            startsAt &&
            endsAt &&
            date !== day &&
            (date < day
              ? Date.parse(endsAt) > span.startsAt
              : Date.parse(startsAt) < span.endsAt),
        ),
    )
    .map(([day]) => day);
}

/**
 * Where to read from when the phone has no note of it. The server's newest days
 * may come from a read that stopped early, so they do not vouch for the rest.
 */
export function presumedReadThrough({records, user}: SyncReply): Day {
  const signUpDay = localDay(Date.parse(user.createdAt));
  const walked = records.filter(day => day.uploadedSteps > 0);
  const vouched = shiftDay(walked.at(-1)?.date ?? signUpDay, -SYNC_WINDOW_DAYS);
  return latest(
    signUpDay,
    walked.findLast(day => day.date <= vouched)?.date ?? signUpDay,
  );
}

/** Notes a good read, and forgets the spans that no later read can touch. */
export function advanceReadThrough(ledger: Ledger, day: Day): void {
  const readThrough = latest(ledger.readThrough ?? day, day);
  ledger.readThrough = readThrough;
  Object.keys(ledger.spans)
    .filter(date => date < readThrough)
    .sort()
    .slice(0, -EARLIER_SPANS_KEPT)
    .forEach(date => delete ledger.spans[date]);
}
