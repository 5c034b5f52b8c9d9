import {renderHook} from '@testing-library/react-native';
import type {Handset} from './world';

export const LIST = {scope: 'individual-all', period: 'month', previous: false};

export const loadCaches = () => ({
  ...require('../stores/cheers'),
  ...require('../stores/events'),
  ...require('../stores/rankings'),
  ...require('../stores/tour'),
  ...require('../tasks/cheers'),
  ...require('../tasks/events'),
  ...require('../tasks/rankings'),
  ...require('../tasks/tour'),
});

/** All that the screens would draw from, after a start with no network. */
export async function viewPhone(phone: Handset) {
  phone.setOnline(false);
  await phone.start(loadCaches);
  const {app} = phone;
  const ranking = await renderHook(() => app.useCachedRanking(LIST));
  return {
    user: app.getUser(),
    days: Object.fromEntries(
      Object.keys(app.getSteps()).map(date => [date, phone.day(date)]),
    ),
    spans: app.useRecords.getState().spans,
    settings: app.useSettings.getState(),
    lastSync: app.useLastSync.getState(),
    town: app.useTown.getState(),
    cheers: app.useCheers.getState(),
    events: app.useEvents.getState(),
    firstStop: app.useTour.getState().stops?.[0],
    ranking: ranking.result.current,
  };
}
