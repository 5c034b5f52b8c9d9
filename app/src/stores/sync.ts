import {z} from 'zod';
import {create} from 'zustand';
import type {HealthAccess} from '../services/health/types';
import {createPersistedStore} from './persisted';

interface SyncStatus {
  running: boolean;
  /** Why the last run stopped: an `ApiError`, or a failed save. */
  failure: Error | null;
  /** Null until the health store has been read. */
  health: HealthAccess | null;
}

export const useSync = create<SyncStatus>(() => ({
  running: false,
  failure: null,
  health: null,
}));

export const useLastSync = createPersistedStore(
  'lastSync',
  z.object({at: z.int().nullable()}),
  {at: null},
);
