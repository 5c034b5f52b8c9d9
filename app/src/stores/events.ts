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

const CACHED_MONTHS = 12;

/** In the order in which they were fetched. */
const cacheSchema = z.record(
  monthSchema,
  z.object({events: z.array(eventSchema), fetchedAt: z.number()}),
);
type Cache = z.infer<typeof cacheSchema>;

export const useEvents = createPersistedStore('events', cacheSchema, {});

export function cacheEvents(month: Month, events: TownEvent[]): void {
  const others = Object.entries(useEvents.getState()).filter(
    ([cached]) => cached !== month,
  );
  const latest = [...others, [month, {events, fetchedAt: Date.now()}]].slice(
    -CACHED_MONTHS,
  );
  useEvents.setState(Object.fromEntries(latest), true);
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
