import {dayFigures, type Day} from '@village-walk/core';
import {useMemo} from 'react';
import {useFigureBasis, useSteps} from '../stores/history';
import {useToday} from '../stores/today';

/** The figures that can be totalled and graphed, each also a name in `Format`. */
export const MEASURES = ['steps', 'kcal'] as const;
export type Measure = (typeof MEASURES)[number];

/** Figures are worked out when asked for, so a long history costs a screen nothing. */
export function useHistory() {
  const stepsByDay = useSteps();
  const basis = useFigureBasis();
  const today = useToday();
  const start = useMemo(
    () =>
      Object.keys(stepsByDay).reduce(
        (first, day) => (day < first ? day : first),
        today,
      ),
    [stepsByDay, today],
  );
  const steps = (day: Day) => stepsByDay[day] ?? 0;
  const kcal = (day: Day) => dayFigures(day, steps(day), basis).kcal;
  return {start, steps, kcal};
}
