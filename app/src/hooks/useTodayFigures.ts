import {dayFigures} from '@village-walk/core';
import {useDay, useFigureBasis} from '../stores/history';
import {useSync} from '../stores/sync';
import {useToday} from '../stores/today';

/** Today as Home shows it: zeros while the app may not read steps. */
export function useTodayFigures() {
  const today = useToday();
  const stored = useDay(today).steps;
  const lacksPermission = useSync(
    ({health}) =>
      health === 'denied' ||
      health === 'noStepsFound' ||
      health === 'needsInstall' ||
      health === 'unavailable',
  );
  const steps = lacksPermission ? 0 : stored;
  return {steps, ...dayFigures(today, steps, useFigureBasis())};
}
