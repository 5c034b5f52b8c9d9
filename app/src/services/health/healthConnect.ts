import {toTimestamp} from '@village-walk/core';
import {Linking} from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import {nothingRead} from './nothingRead';
import type {
  DaySpan,
  DaySteps,
  FixableObstacle,
  HealthAccess,
  HealthService,
  StepReading,
} from './types';

const READ_STEPS = {accessType: 'read', recordType: 'Steps'} as const;
const PLAY_STORE_URL =
  'market://details?id=com.google.android.apps.healthdata&url=healthconnect%3A%2F%2Fonboarding';

async function checkAccess(): Promise<HealthAccess> {
  try {
    switch (await getSdkStatus()) {
      case SdkAvailabilityStatus.SDK_UNAVAILABLE:
        return 'unavailable';
      case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
        return 'needsInstall';
    }
    await initialize();
    const allowed = (await getGrantedPermissions()).some(
      ({accessType, recordType}) =>
        accessType === READ_STEPS.accessType &&
        recordType === READ_STEPS.recordType,
    );
    return allowed ? 'ready' : 'denied';
  } catch {
    return 'readFailed';
  }
}

async function readTotal({startsAt, endsAt}: DaySpan): Promise<number> {
  // Health Connect refuses an empty range, as of a date skipped at the date line.
  if (startsAt === endsAt) {
    return 0;
  }
  const {COUNT_TOTAL} = await aggregateRecord({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: toTimestamp(startsAt),
      endTime: toTimestamp(endsAt),
    },
  });
  return COUNT_TOTAL;
}

async function readSteps(spans: readonly DaySpan[]): Promise<StepReading> {
  const access = await checkAccess();
  if (access !== 'ready') {
    return nothingRead(access);
  }
  const days: DaySteps[] = [];
  for (const span of [...spans].reverse()) {
    try {
      days.unshift({...span, steps: await readTotal(span)});
    } catch {
      // The quota is spent or the app has left the screen: more calls would fail too.
      break;
    }
  }
  const complete = days.length === spans.length;
  if (days.some(day => day.steps > 0)) {
    return {access, days, complete};
  }
  return nothingRead(complete ? 'noSource' : 'readFailed');
}

async function prompt() {
  if ((await checkAccess()) === 'denied') {
    await requestPermission([READ_STEPS]);
  }
}

async function fix(obstacle: FixableObstacle) {
  if (obstacle === 'needsInstall') {
    await Linking.openURL(PLAY_STORE_URL);
    return;
  }
  // After two refusals Android answers for the walker, and does not say so.
  await prompt();
  if (obstacle === 'noSource' || (await checkAccess()) === 'denied') {
    openHealthConnectSettings();
  }
}

export const healthConnect: HealthService = {
  requestPermission: prompt,
  readSteps,
  fix,
};
