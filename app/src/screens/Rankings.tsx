import {type RankingEntry, ranksTeams} from '@village-walk/core';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type FlatList, StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {CacheNotice} from '../components/CacheNotice';
import {IconButton} from '../components/IconButton';
import {Loading} from '../components/Loading';
import {Notice} from '../components/Notice';
import {PillButton} from '../components/PillButton';
import {ListChooser} from '../components/rankings/ListChooser';
import {PinnedRow} from '../components/rankings/PinnedRow';
import {RankingTable} from '../components/rankings/RankingTable';
import {Unranked} from '../components/rankings/Unranked';
import {useRankingWording} from '../components/rankings/wording';
import {Screen} from '../components/Screen';
import {useRanking} from '../hooks/useRanking';
import {useRefresh} from '../hooks/useRefresh';
import {useTask} from '../hooks/useTask';
import {useFormat} from '../locales/format';
import type {RankingList} from '../stores/rankings';
import {loadCheers} from '../tasks/cheers';
import {shareText} from '../tasks/share';
import {colors, space} from '../theme';

const ROWS_ABOVE_OWN = 2;

export function Rankings() {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useRankingWording();
  const [list, setList] = useState<RankingList>({
    scope: 'individual-all',
    period: 'day',
    previous: false,
  });
  const {snapshot, ...ranking} = useRanking(list);
  const share = useTask(shareText);
  const table = useRef<FlatList<RankingEntry>>(null);
  const controlsHeight = useRef(0);
  useRefresh(loadCheers);
  const me = snapshot?.me;
  const time = snapshot && format.moment(snapshot.computedAt);

  async function jumpTo({position}: RankingEntry) {
    const hasMoved = await ranking.showFrom(
      Math.max(0, position - ROWS_ABOVE_OWN),
    );
    table.current?.scrollToOffset({
      offset: hasMoved ? controlsHeight.current : 0,
      animated: false,
    });
  }

  return (
    <Screen
      title={t('common.tabs.Rankings')}
      scroll={false}
      actions={
        <>
          {me && (
            <IconButton
              icon="share-variant"
              label={t('rankings.share.button')}
              onPress={() => share.run(wording.result(snapshot, me))}
            />
          )}
          <IconButton
            icon="refresh"
            label={t('rankings.refresh')}
            onPress={ranking.reload}
          />
        </>
      }
      footer={
        me && (
          <PinnedRow
            snapshot={snapshot}
            me={me}
            isOver={list.previous}
            onPress={() => jumpTo(me)}
          />
        )
      }>
      <RankingTable
        ref={table}
        snapshot={snapshot}
        onEndReached={ranking.showMore}
        ListFooterComponent={
          ranking.isPaging ? (
            <Loading />
          ) : (
            me && <Text style={styles.note}>{t('rankings.interval')}</Text>
          )
        }>
        <View
          style={styles.controls}
          onLayout={({nativeEvent}) =>
            (controlsHeight.current = nativeEvent.layout.height)
          }>
          <Notice tone="error" message={share.error} />
          <ListChooser list={list} shown={snapshot} onChange={setList} />
          {ranksTeams(list.scope) && (
            <Text style={styles.note}>{t('rankings.averaged')}</Text>
          )}
          <CacheNotice
            error={ranking.error}
            cachedMessage={time && t('rankings.cached', {time})}
            onRetry={ranking.reload}
          />
          {snapshot && !me && (
            <Unranked list={list} isEmpty={snapshot.total === 0} />
          )}
        </View>
        {Boolean(snapshot?.entries[0]?.position) && (
          <PillButton
            kind="plain"
            icon="arrow-collapse-up"
            label={t('rankings.showTop')}
            onPress={ranking.showTop}
          />
        )}
      </RankingTable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {gap: space.sm},
  note: {textAlign: 'center', color: colors.secondaryText},
});
