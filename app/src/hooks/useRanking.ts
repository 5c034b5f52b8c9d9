import type {RankingSnapshot} from '@village-walk/core';
import {useCallback, useState} from 'react';
import {type RankingList, useCachedRanking} from '../stores/rankings';
import {extendRanking, fetchRankingPage, loadRanking} from '../tasks/rankings';
import {useRefresh} from './useRefresh';
import {useTask} from './useTask';

/** A list's cached first page, or the rows that the walker has moved on to. */
export function useRanking(list: RankingList) {
  const top = useCachedRanking(list);
  // Rows reached from another first page, or another list's, are out of date.
  const [moved, setMoved] = useState<{
    from: typeof top;
    rows: RankingSnapshot;
  }>();
  const snapshot = moved && moved.from === top ? moved.rows : top;
  const paging = useTask(async (rows: Promise<RankingSnapshot>) =>
    setMoved({from: top, rows: await rows}),
  );
  const {clearError} = paging;
  const refresh = useRefresh(
    useCallback(() => {
      clearError();
      return loadRanking(list);
    }, [clearError, list]),
  );
  return {
    snapshot,
    error: refresh.error ?? paging.error,
    isPaging: paging.busy,
    reload: refresh.run,
    showTop: () => setMoved(undefined),
    showFrom: (position: number) =>
      paging.run(fetchRankingPage(list, position)),
    showMore() {
      const hasMore =
        snapshot &&
        (snapshot.entries.at(-1)?.position ?? 0) < snapshot.total - 1;
      if (hasMore && !paging.busy && !paging.error) {
        paging.run(extendRanking(list, snapshot));
      }
    },
  };
}
