import {useNavigation} from '@react-navigation/native';
import {monthOf, type Day} from '@village-walk/core';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {CacheNotice} from '../components/CacheNotice';
import {Card} from '../components/Card';
import {EventDay} from '../components/EventDay';
import {MonthCalendar} from '../components/MonthCalendar';
import {Row} from '../components/Row';
import {Screen} from '../components/Screen';
import {useRefresh} from '../hooks/useRefresh';
import {useFormat} from '../locales/format';
import {eventsOn, useEvents} from '../stores/events';
import {useToday} from '../stores/today';
import {loadEvents} from '../tasks/events';

function DayEvents({day}: {day: Day}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const cache = useEvents();
  const month = monthOf(day);
  const cached = cache[month];
  const events = eventsOn(cache, day);
  const {run, error} = useRefresh(
    useCallback(() => loadEvents(month), [month]),
  );

  if (!cached) {
    return <CacheNotice error={error} onRetry={run} />;
  }
  return (
    <>
      <Text variant="titleMedium" role="heading">
        {format.day(day)}
      </Text>
      {events.map(event => (
        <Row
          key={event.id}
          icon="calendar-star"
          label={event.title}
          detail={`${format.eventTime(event)}\n${event.placeName}`.trim()}
          onPress={() => navigation.navigate('EventDetail', {event})}
        />
      ))}
      {events.length === 0 && (
        <Text>
          {t(
            cached.events.length > 0
              ? 'events.noneThatDay'
              : 'events.noneThatMonth',
          )}
        </Text>
      )}
      <CacheNotice
        error={error}
        cachedMessage={t('events.cached', {
          time: format.moment(cached.fetchedAt),
        })}
        onRetry={run}
      />
    </>
  );
}

export function Events() {
  const {t} = useTranslation();
  const today = useToday();
  const cache = useEvents();
  const [chosen, setChosen] = useState<Day>();
  const selected = chosen ?? today;
  const month = monthOf(selected);
  return (
    <Screen title={t('common.tabs.Events')}>
      <Card>
        <MonthCalendar
          month={month}
          onMonthChange={next =>
            setChosen(next === monthOf(today) ? undefined : `${next}-01`)
          }
          renderDay={day => (
            <EventDay
              date={day}
              eventCount={eventsOn(cache, day).length}
              selected={day === selected}
              onPress={() => setChosen(day)}
            />
          )}
        />
      </Card>
      <DayEvents key={month} day={selected} />
    </Screen>
  );
}
