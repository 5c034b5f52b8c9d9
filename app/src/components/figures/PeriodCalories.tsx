import {
  compareWithPrevious,
  periodStart,
  summariseSpan,
} from '@village-walk/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useHistory} from '../../hooks/useHistory';
import {useFormat} from '../../locales/format';
import {useToday} from '../../stores/today';
import {colors, radius, space} from '../../theme';
import {Card} from '../Card';
import {Totals} from './Totals';

interface Props {
  period: 'week' | 'month';
}

function trendOf(change: number) {
  if (change === 0) {
    return 'same';
  }
  return change > 0 ? 'more' : 'less';
}

function Change({
  period,
  comparison,
}: Props & {comparison: ReturnType<typeof compareWithPrevious>}) {
  const {t} = useTranslation();
  const format = useFormat();
  const previousName = t(`home.calories.previous.${period}`);
  if (!comparison) {
    return (
      <Text style={styles.quiet}>
        {t('home.calories.noComparison', {previous: previousName})}
      </Text>
    );
  }
  const {current, previous, change} = comparison;
  const longest = Math.max(current.total, previous.total, 1);
  return (
    <View accessible style={styles.change}>
      <Text variant="titleSmall">
        {t(`home.calories.${trendOf(change)}`, {
          kcal: format.kcal(Math.abs(change)),
          previous: previousName,
        })}
      </Text>
      {[current, previous].map(span => (
        <View key={span.first}>
          <View style={styles.caption}>
            <Text style={styles.quiet}>
              {format.range(
                format.shortDay(span.first),
                format.shortDay(span.last),
              )}
            </Text>
            <Text>{format.kcal(span.total)}</Text>
          </View>
          <View
            style={[
              styles.bar,
              span === current && styles.currentBar,
              {width: `${(100 * span.total) / longest}%`},
            ]}
          />
        </View>
      ))}
    </View>
  );
}

export function PeriodCalories({period}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const {kcal, start} = useHistory();
  return (
    <Card title={t(`home.calories.${period}`)}>
      <Totals
        measure="kcal"
        summary={summariseSpan(kcal, periodStart(period, today), today, start)}
      />
      <Change
        period={period}
        comparison={compareWithPrevious(kcal, period, today, start)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  change: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.row,
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  bar: {
    height: space.md,
    minWidth: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.grid[1],
  },
  currentBar: {backgroundColor: colors.navy},
  quiet: {color: colors.secondaryText},
});
