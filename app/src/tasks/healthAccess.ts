import {health} from '../services/health';
import type {FixableObstacle} from '../services/health/types';
import {sync} from './sync';

/** Resolves when the prompt has closed. */
export async function requestHealthAccess(): Promise<void> {
  // A prompt that fails is like one refused: the read that follows tells why.
  await health.requestPermission().catch(() => {});
  sync();
}

export async function fixHealthAccess(
  obstacle: FixableObstacle,
): Promise<void> {
  await health.fix(obstacle);
  sync();
}
