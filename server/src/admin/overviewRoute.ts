import {
  type Overview,
  OVERVIEW_DAYS,
  overviewSchema,
  shiftDay,
  toTimestamp,
} from '@village-walk/core';
import type {Context} from '../context';
import type {Routes} from '../http/feature';
import {reusedByCost} from './reusedByCost';
import {countWalkers, dailyStatistics} from './statistics';

async function computeOverview({db, clock}: Context): Promise<Overview> {
  const today = clock.today();
  const from = shiftDay(today, 1 - OVERVIEW_DAYS);
  return {
    computedAt: toTimestamp(clock.now()),
    ...(await countWalkers(db, from, today)),
    days: await dailyStatistics(db, from, today),
  };
}

export const overviewRoute: Routes = (api, context) => {
  api.get(
    '/overview',
    {
      schema: {
        summary: 'Registered and active walkers, and recent mean daily steps',
        response: {200: overviewSchema},
      },
    },
    reusedByCost(context.clock.now, () => computeOverview(context)),
  );
};
