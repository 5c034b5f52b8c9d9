import {
  type RankingQuery,
  type RankingScope,
  type RankingSnapshot,
  rankingSnapshotSchema,
  type User,
} from '@village-walk/core';
import {z} from 'zod';
import {useUser} from './account';
import {createPersistedStore} from './persisted';

export type RankingList = Pick<RankingQuery, 'scope' | 'period' | 'previous'>;

/** Each list's first page. */
const useCache = createPersistedStore(
  'rankings',
  z.record(
    z.string(),
    z.object({
      snapshot: rankingSnapshotSchema,
      membership: z.string().nullable(),
    }),
  ),
  {},
);

const keyOf = ({scope, period, previous}: RankingList) =>
  [scope, period, previous].join('/');

/** The walker's group or area, where the list depends on it. */
const membershipIn = (scope: RankingScope, {groupId, areaId}: User) =>
  ({
    'individual-all': null,
    'individual-group': groupId,
    'individual-area': areaId,
    group: groupId,
    area: areaId,
  }[scope]);

export function cacheRanking(
  list: RankingList,
  user: User,
  snapshot: RankingSnapshot,
): void {
  useCache.setState({
    [keyOf(list)]: {snapshot, membership: membershipIn(list.scope, user)},
  });
}

/** Nothing once the walker has left the group or area that it was fetched for. */
export function useCachedRanking(
  list: RankingList,
): RankingSnapshot | undefined {
  const membership = membershipIn(list.scope, useUser());
  const cached = useCache(cache => cache[keyOf(list)]);
  return cached?.membership === membership ? cached.snapshot : undefined;
}
