import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../locales/format';
import {upcomingEvents, useEvents} from '../../stores/events';
import {useToday} from '../../stores/today';
import {watchUpcomingEvents} from '../../tasks/events';
import {Row} from '../Row';

export function NextEvent() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [event] = upcomingEvents(useEvents(), useToday(), Date.now());
  useFocusEffect(watchUpcomingEvents);
  return (
    event && (
      <Row
        icon="calendar-star"
        label={t('events.next', {title: event.title})}
        detail={format.eventTime(event)}
        onPress={() => navigation.navigate('EventDetail', {event})}
      />
    )
  );
}
