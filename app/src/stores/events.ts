import {
  eventSchema,
  monthOf,
  monthSchema,
  periodStart,
  type Day,
  type Month,
  type TownEvent,
} from '@village-walk/core';
import {z} from 'zod';
import {createPersistedStore} from './persisted';

const cacheSchema = z.record(
  monthSchema,
  z.object({events: z.array(eventSchema), fetchedAt: z.number()}),
);
type Cache = z.infer<typeof cacheSchema>;

export const useEvents = createPersistedStore('events', cacheSchema, {});

/** Past months other than the one in view are dropped, so the cache stays small. */
export function cacheEvents(
  month: Month,
  events: TownEvent[],
  today: Day,
): void {
  const kept = Object.entries(useEvents.getState()).filter(
    ([cached]) => cached >= monthOf(today),
  );
  useEvents.setState(
    {...Object.fromEntries(kept), [month]: {events, fetchedAt: Date.now()}},
    true,
  );
}

export const eventsOn = (cache: Cache, day: Day): TownEvent[] =>
  cache[monthOf(day)]?.events.filter(
    ({firstDay, lastDay}) => firstDay <= day && day <= lastDay,
  ) ?? [];

export const upcomingMonths = (today: Day): Month[] =>
  [0, 1].map(offset => monthOf(periodStart('month', today, offset)));

/** What is not over yet, soonest to finish first: a long campaign hides no outing. */
export function upcomingEvents(
  cache: Cache,
  today: Day,
  now: number,
): TownEvent[] {
  const listed = upcomingMonths(today).flatMap(
    month => cache[month]?.events ?? [],
  );
  const finish = (event: TownEvent) =>
    Date.parse(event.endsAt ?? event.startsAt);
  return [...new Map(listed.map(event => [event.id, event])).values()]
    .filter(event =>
      event.endsAt === null ? event.lastDay >= today : finish(event) > now,
    )
    .sort((a, b) => finish(a) - finish(b));
}
