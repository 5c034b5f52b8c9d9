import {type HealthStore, mergedSteps} from './healthStore';
import {nativeError} from './nativeError';

export const HEALTH_CONNECT_SETTINGS = 'HEALTH_CONNECT_SETTINGS';

const SDK_STATUS = {unavailable: 1, needsInstall: 2, ready: 3};
const MAX_PROMPTS = 2;

/** react-native-health-connect's native module, after HealthConnectManager.kt. */
export function fakeHealthConnect(store: HealthStore, opened: string[]) {
  let initialized = false;

  function requireClient() {
    if (!initialized) {
      throw nativeError(
        'CLIENT_NOT_INITIALIZED',
        'Health Connect client is not initialized',
      );
    }
  }

  function getGrantedPermissions() {
    requireClient();
    if (store.failing) {
      throw nativeError('UNDERLYING_ERROR', 'Binding to service failed');
    }
    return store.granted ? [{accessType: 'read', recordType: 'Steps'}] : [];
  }

  return {
    getSdkStatus: () => SDK_STATUS[store.availability],

    initialize() {
      if (store.availability !== 'ready') {
        throw nativeError('SERVICE_UNAVAILABLE', 'Service not available');
      }
      initialized = true;
      return true;
    },

    getGrantedPermissions,

    requestPermission(permissions) {
      requireClient();
      const asksForSteps = permissions.some(
        ({accessType, recordType}) =>
          accessType === 'read' && recordType === 'Steps',
      );
      if (asksForSteps && !store.granted && store.promptsShown < MAX_PROMPTS) {
        store.showPrompt();
      }
      return getGrantedPermissions();
    },

    openHealthConnectSettings() {
      opened.push(HEALTH_CONNECT_SETTINGS);
    },

    aggregateRecord({timeRangeFilter}) {
      const from = Date.parse(timeRangeFilter.startTime);
      const to = Date.parse(timeRangeFilter.endTime);
      if (getGrantedPermissions().length === 0) {
        throw nativeError('PERMISSION_ERROR', 'Caller lacks READ_STEPS');
      }
      if (!(from < to)) {
        throw nativeError(
          'ARGUMENT_VALIDATION_ERROR',
          'end time needs be after start time',
        );
      }
      store.queries += 1;
      if (store.quota <= 0) {
        throw nativeError('UNDERLYING_ERROR', 'API call quota exceeded');
      }
      store.quota -= 1;
      const sources = store.samples
        .filter(({start, end}) => start < to && end > from)
        .map(({source}) => source);
      return {
        // A Long, so a prorated fraction is cut off.
        COUNT_TOTAL: Math.trunc(mergedSteps(store.samples, from, to) + 1e-6),
        dataOrigins: [...new Set(sources)],
      };
    },
  };
}
