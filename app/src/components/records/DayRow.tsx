import {useNavigation} from '@react-navigation/native';
import {dayFigures, shownDistanceKm, type Day} from '@village-walk/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useFormat} from '../../locales/format';
import {useDay, useFigureBasis} from '../../stores/history';
import {useToday} from '../../stores/today';
import {colors, radius, space} from '../../theme';
import {Icon} from '../Icon';
import {SyncLine} from '../SyncLine';
import {Touchable} from '../Touchable';

export function DayRow({date}: {date: Day}) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isToday = useToday() === date;
  const basis = useFigureBasis();
  const {steps, weightKg, syncState} = useDay(date);
  return (
    <Touchable
      onPress={() => navigation.navigate('DayDetail', {date})}
      style={styles.row}>
      <View style={styles.words}>
        <View style={[styles.line, styles.spread]}>
          <Text variant="titleSmall">
            {isToday ? t('records.today') : format.day(date)}
          </Text>
          <Text variant="titleMedium" style={styles.steps}>
            {format.steps(steps)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text style={styles.quiet}>
            {format.km(shownDistanceKm(steps, basis.heightCm))}
          </Text>
          <Text style={styles.quiet}>
            {format.kcal(dayFigures(date, steps, basis).kcal)}
          </Text>
          {weightKg !== null && (
            <Text style={styles.weight}>{format.kg(weightKg)}</Text>
          )}
        </View>
        {(syncState === 'pending' || syncState === 'refused') && (
          <SyncLine state={syncState} text={t(`records.state.${syncState}`)} />
        )}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.row,
  },
  words: {flex: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  spread: {justifyContent: 'space-between'},
  steps: {color: colors.navy},
  quiet: {color: colors.secondaryText},
  weight: {color: colors.amber},
});
