import type {HealthObstacle, StepReading} from './types';

export const nothingRead = (access: HealthObstacle): StepReading => ({
  access,
  days: [],
  complete: false,
});
