import type {RankingEntry} from '@village-walk/core';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useFormat} from '../../locales/format';
import {colors, shadow, sizes, space} from '../../theme';
import {Icon} from '../Icon';
import {useRankingWording} from './wording';

export const PODIUM_PLACES = colors.medals.length;
const GOLD_DISC = 80;
const DISC_STEP = 10;

interface Props {
  entries: RankingEntry[];
  ownPosition: number | undefined;
  renderAction: (entry: RankingEntry) => ReactNode;
}

function Medal({rank, isOwn}: {rank: number; isOwn: boolean}) {
  const size = GOLD_DISC - (rank - 1) * DISC_STEP;
  const disc = {
    width: size,
    height: size,
    backgroundColor: colors.medals[rank - 1],
  };
  return (
    <View style={styles.stand}>
      {rank === 1 && (
        <Icon name="crown" size={sizes.buttonIcon} color={colors.orange} />
      )}
      <View style={[styles.disc, disc, isOwn && styles.own]}>
        <Text variant="headlineMedium" allowFontScaling={false}>
          {rank}
        </Text>
      </View>
    </View>
  );
}

export function Podium({entries, ownPosition, renderAction}: Props) {
  const format = useFormat();
  const {spoken, counted} = useRankingWording();
  return (
    <View style={styles.podium}>
      {entries.map(entry => {
        const isOwn = entry.position === ownPosition;
        return (
          <View key={entry.position} style={styles.place}>
            <View accessible role="group" aria-label={spoken(entry, isOwn)}>
              <Medal rank={entry.rank} isOwn={isOwn} />
              <Text variant="titleSmall" style={styles.steps}>
                {format.number(entry.steps)}
              </Text>
              <Text style={styles.name}>{entry.label}</Text>
              {counted(entry) && (
                <Text variant="bodySmall" style={styles.counted}>
                  {counted(entry)}
                </Text>
              )}
            </View>
            {renderAction(entry)}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {flexDirection: 'row', gap: space.xs, paddingBottom: space.xs},
  place: {flex: 1, gap: space.xs, justifyContent: 'space-between'},
  stand: {
    height: GOLD_DISC + sizes.buttonIcon,
    marginBottom: space.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  disc: {
    ...shadow,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: GOLD_DISC,
  },
  own: {borderWidth: 3, borderColor: colors.navy},
  steps: {textAlign: 'center', color: colors.navy},
  name: {textAlign: 'center'},
  counted: {textAlign: 'center', color: colors.secondaryText},
});
