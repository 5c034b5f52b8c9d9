import type {Day} from '@village-walk/core';

/** Why no steps arrive, as far as the phone reveals it. */
export type HealthObstacle =
  /** The device has no health store. Nothing fixes this. */
  | 'unavailable'
  /** Android: Health Connect must be installed or updated. */
  | 'needsInstall'
  /** Android: the walker has not allowed reading steps. */
  | 'denied'
  /** Android: reading is allowed, but no app writes steps. */
  | 'noSource'
  /** iOS, where a refusal, a locked phone and no steps look the same. */
  | 'noStepsFound'
  /** The store gave an error, which a later read may not meet. */
  | 'readFailed';

export type HealthAccess = 'ready' | HealthObstacle;

export type FixableObstacle = Exclude<
  HealthObstacle,
  'unavailable' | 'readFailed'
>;

/** From `startsAt` up to but not including `endsAt`, in epoch milliseconds. */
export interface DaySpan {
  date: Day;
  startsAt: number;
  endsAt: number;
}

export interface DaySteps extends DaySpan {
  /** The store's merged total, rounded once and not capped. */
  steps: number;
}

export interface StepReading {
  access: HealthAccess;
  /** The spans that were read, oldest first, those with no steps included. */
  days: DaySteps[];
  /** Whether every span was read. If not, `days` holds the newest ones. */
  complete: boolean;
}

export interface HealthService {
  /** Shows the system's prompt if it still appears. The next read tells the outcome. */
  requestPermission(): Promise<void>;
  /** `spans` is oldest first and does not overlap. Never prompts or rejects. */
  readSteps(spans: readonly DaySpan[]): Promise<StepReading>;
  /** Prompts, or opens the place where the walker can remove the obstacle. */
  fix(obstacle: FixableObstacle): Promise<void>;
}
