import {
  type Day,
  type Period,
  periodEnd,
  PERIODS,
  periodStart,
} from '@village-walk/core';

/** Both ends included. */
export interface Span {
  from: Day;
  to: Day;
}

export function spanOf(period: Period, today: Day, previous: boolean): Span {
  const from = periodStart(period, today, previous ? -1 : 0);
  return {from, to: periodEnd(period, from)};
}

/** The current and the previous day, week and month. */
export const servedSpans = (today: Day): Span[] =>
  PERIODS.flatMap(period =>
    [false, true].map(previous => spanOf(period, today, previous)),
  );
