import type {RankingEntry} from '@village-walk/core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useLargeText} from '../../hooks/useLargeText';
import {useFormat} from '../../locales/format';
import {colors, radius, shadow, sizes, space} from '../../theme';
import {useRankingWording} from './wording';

interface Props {
  entry: RankingEntry;
  isOwn: boolean;
  action: ReactNode;
}

export function RankRow({entry, isOwn, action}: Props) {
  const format = useFormat();
  const {spoken, counted} = useRankingWording();
  const inLine = !useLargeText();
  return (
    <View style={[styles.row, inLine && styles.line, isOwn && styles.own]}>
      <View
        accessible
        role="group"
        aria-label={spoken(entry, isOwn)}
        style={inLine ? [styles.line, styles.fill] : styles.stack}>
        <View
          style={[
            styles.badge,
            {backgroundColor: colors.medals[entry.rank - 1]},
          ]}>
          <Text variant="titleMedium">{format.number(entry.rank)}</Text>
        </View>
        <View style={inLine ? styles.fill : styles.wide}>
          <View style={styles.figures}>
            <Text
              variant={isOwn ? 'titleSmall' : 'bodyMedium'}
              style={styles.name}>
              {entry.label}
            </Text>
            <Text variant="titleSmall" style={styles.steps}>
              {format.steps(entry.steps)}
            </Text>
          </View>
          {counted(entry) && (
            <Text variant="bodySmall" style={styles.counted}>
              {counted(entry)}
            </Text>
          )}
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...shadow,
    minHeight: sizes.control,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.row,
    backgroundColor: colors.row,
  },
  own: {borderColor: colors.navy, backgroundColor: colors.card},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  stack: {alignItems: 'flex-start'},
  fill: {flex: 1},
  wide: {alignSelf: 'stretch'},
  badge: {paddingHorizontal: space.sm, borderRadius: radius.sm},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  name: {flexShrink: 1},
  steps: {flexShrink: 1, marginLeft: 'auto', color: colors.navy},
  counted: {color: colors.secondaryText},
});
