import {changeDevice, useDevice} from '../../../web/phone/thisPhone';
import {nothingRead} from './nothingRead';
import type {HealthService} from './types';

/** The preview's health store holds what was typed into the panel. */
export const health: HealthService = {
  // The panel has answered already.
  async requestPermission() {},
  async readSteps(spans) {
    const {permission, steps} = useDevice.getState();
    if (permission !== 'granted') {
      return nothingRead(permission);
    }
    const days = spans.map(span => ({
      ...span,
      steps: Math.round(steps[span.date] ?? 0),
    }));
    return days.some(day => day.steps > 0)
      ? {access: 'ready', days, complete: true}
      : nothingRead('noSource');
  },
  fix: async () => changeDevice({permission: 'granted'}),
};
