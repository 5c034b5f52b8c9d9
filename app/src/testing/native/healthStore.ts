import {millisecondsInMinute} from 'date-fns/constants';

type Instant = number | string;

export interface Sample {
  steps: number;
  start: number;
  end: number;
  source: 'phone' | 'watch';
}

/** The part of a sample between two instants, in proportion to time. */
export const prorated = ({steps, start, end}: Sample, from, to) =>
  (steps * Math.max(0, Math.min(end, to) - Math.max(start, from))) /
  (end - start);

/** Both stores count one source for each moment: here, the watch if it was worn. */
export function mergedSteps(samples: Sample[], from: number, to: number) {
  const inRange = samples.filter(({start, end}) => start < to && end > from);
  const edges = [
    ...new Set([from, to, ...inRange.flatMap(({start, end}) => [start, end])]),
  ]
    .filter(edge => edge >= from && edge <= to)
    .sort((a, b) => a - b);
  return edges.slice(1).reduce((total, end, index) => {
    const start = edges[index];
    const covering = inRange.filter(
      sample => sample.start <= start && sample.end >= end,
    );
    const watch = covering.filter(sample => sample.source === 'watch');
    return (watch.length > 0 ? watch : covering).reduce(
      (sum, sample) => sum + prorated(sample, start, end),
      total,
    );
  }, 0);
}

/** What HealthKit or Health Connect holds, for a test to set and inspect. */
export const createHealthStore = () => ({
  samples: [] as Sample[],
  availability: 'ready' as 'ready' | 'unavailable' | 'needsInstall',
  granted: false,
  /** What the walker taps when the system's prompt appears. */
  promptAnswer: 'allow' as 'allow' | 'refuse',
  promptsShown: 0,
  /** Queries fail, as on a locked iPhone or while Health Connect updates. */
  failing: false,
  /** Android: the queries left before the quota error. */
  quota: Infinity,
  queries: 0,

  /** Records steps from `at`, over one minute unless `until` is given. */
  walk(
    steps: number,
    at: Instant,
    {
      until,
      source = 'phone',
    }: {until?: Instant; source?: Sample['source']} = {},
  ) {
    const start = new Date(at).getTime();
    const end = new Date(until ?? start + millisecondsInMinute).getTime();
    this.samples.push({steps, start, end, source});
  },

  showPrompt() {
    this.promptsShown += 1;
    this.granted = this.promptAnswer === 'allow';
  },
});

export type HealthStore = ReturnType<typeof createHealthStore>;
