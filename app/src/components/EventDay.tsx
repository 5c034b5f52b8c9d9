import type {Day} from '@village-walk/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useFormat} from '../locales/format';
import {useToday} from '../stores/today';
import {colors, space} from '../theme';
import {CALENDAR_MAX_SCALE, dayStyles} from './MonthCalendar';
import {Touchable} from './Touchable';

interface Props {
  date: Day;
  eventCount: number;
  selected: boolean;
  onPress: () => void;
}

export function EventDay({date, eventCount, selected, onPress}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const day = format.day(date);
  return (
    <Touchable
      aria-label={
        eventCount > 0 ? t('events.markedDay', {day, count: eventCount}) : day
      }
      onPress={onPress}
      style={[
        dayStyles.square,
        date === today && dayStyles.today,
        selected && styles.selected,
      ]}>
      <Text
        variant="titleSmall"
        maxFontSizeMultiplier={CALENDAR_MAX_SCALE}
        style={selected && styles.onSelected}>
        {format.dayOfMonth(date)}
      </Text>
      {eventCount > 0 && (
        <View
          testID="event-dot"
          style={[styles.dot, selected && styles.selectedDot]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selected: {backgroundColor: colors.navy},
  onSelected: {color: colors.onNavy},
  dot: {
    position: 'absolute',
    bottom: space.xs,
    width: space.sm,
    height: space.sm,
    borderRadius: space.xs,
    backgroundColor: colors.darkOrange,
  },
  selectedDot: {backgroundColor: colors.orange},
});
