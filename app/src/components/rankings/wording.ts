import {
  periodEnd,
  type RankingEntry,
  type RankingScope,
  type RankingSnapshot,
  ranksTeams,
} from '@village-walk/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../locales/format';

export const kindOf = (scope: RankingScope) =>
  ranksTeams(scope) ? scope : 'individual';

/** The phrases that several parts of the screen, and the shared text, have in common. */
export function useRankingWording() {
  const {t} = useTranslation();
  const format = useFormat();
  const dates = ({
    period,
    periodStart,
  }: Pick<RankingSnapshot, 'period' | 'periodStart'>) =>
    ({
      day: format.day(periodStart),
      week: format.range(
        format.shortDay(periodStart),
        format.shortDay(periodEnd(period, periodStart)),
      ),
      month: format.month(periodStart),
    }[period]);
  const place = ({scope, total}: RankingSnapshot, {rank}: RankingEntry) =>
    t(`rankings.own.place.${kindOf(scope)}`, {
      rank: format.number(rank),
      total: format.number(total),
    });
  return {
    dates,
    place,
    counted: ({membersCounted: count}: RankingEntry) =>
      count === undefined
        ? null
        : t('rankings.counted', {count, number: format.number(count)}),
    spoken({rank, label, steps}: RankingEntry, isOwn: boolean) {
      const row = t('rankings.row', {
        rank,
        name: label,
        steps: format.steps(steps),
      });
      return isOwn ? t('rankings.ownRow', {row}) : row;
    },
    result: (snapshot: RankingSnapshot, me: RankingEntry) =>
      t('rankings.share.result', {
        list: ranksTeams(snapshot.scope)
          ? me.label
          : t(`rankings.circles.${snapshot.scope}`),
        app: t('common.appName'),
        dates: dates(snapshot),
        place: place(snapshot, me),
        steps: ranksTeams(snapshot.scope)
          ? t('rankings.share.average', {steps: format.steps(me.steps)})
          : format.steps(me.steps),
      }),
  };
}
