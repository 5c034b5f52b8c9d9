import type {RankingSnapshot} from '@village-walk/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useFormat} from '../../locales/format';
import {colors, radius, shadow, space} from '../../theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {kindOf, useRankingWording} from './wording';

// Any larger, and the row would leave no room for the list that repeats it.
const MAX_SCALE = 1.2;

interface Props {
  snapshot: RankingSnapshot;
  me: NonNullable<RankingSnapshot['me']>;
  /** Nobody can be passed once the period is over. */
  isOver: boolean;
  onPress: () => void;
}

function Words({bold, children}: {bold?: boolean; children: string | null}) {
  return (
    children && (
      <Text
        variant={bold ? 'titleMedium' : 'bodyMedium'}
        maxFontSizeMultiplier={MAX_SCALE}
        style={styles.words}>
        {children}
      </Text>
    )
  );
}

export function PinnedRow({snapshot, me, isOver, onPress}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {place, counted} = useRankingWording();
  return (
    <Touchable
      accessibilityHint={t('rankings.own.jump')}
      onPress={onPress}
      style={styles.row}>
      <View style={styles.lines}>
        <View style={styles.line}>
          <Words>{t(`rankings.own.${kindOf(snapshot.scope)}`)}</Words>
          <Words bold>{place(snapshot, me)}</Words>
        </View>
        <View style={styles.line}>
          <Words>{format.steps(me.steps)}</Words>
          <Words>{counted(me)}</Words>
          {me.stepsToPass === null ? (
            <Words>{t('rankings.own.first')}</Words>
          ) : (
            !isOver && (
              <Words>
                {t('rankings.own.toPass', {
                  steps: format.number(me.stepsToPass),
                })}
              </Words>
            )
          )}
        </View>
      </View>
      <Icon name="crosshairs-gps" color={colors.onNavy} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.navy,
  },
  lines: {flex: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  words: {flexShrink: 1, color: colors.onNavy},
});
