import {Platform} from 'react-native';
import {healthConnect} from './healthConnect';
import {healthKit} from './healthKit';
import type {HealthService} from './types';

export const health: HealthService =
  Platform.OS === 'ios' ? healthKit : healthConnect;
