import {nativeError} from './nativeError';

export const createStorage = () => ({
  entries: new Map<string, string>(),
  /** Every key written, in order. */
  written: [] as string[],
  /** Writes fail. */
  full: false,
});

/** The native module behind `createAsyncStorage`, where a batch is one transaction. */
export const fakeAsyncStorage = (
  storage: ReturnType<typeof createStorage>,
) => ({
  getValues: (_database, keys) =>
    keys.map(key => ({key, value: storage.entries.get(key) ?? null})),
  setValues(_database, values) {
    if (storage.full) {
      throw nativeError('AsyncStorageError', 'database or disk is full');
    }
    for (const {key, value} of values) {
      storage.entries.set(key, value);
      storage.written.push(key);
    }
    return values;
  },
  removeValues: (_database, keys) =>
    keys.forEach(key => storage.entries.delete(key)),
  getKeys: () => [...storage.entries.keys()],
  clearStorage: () => storage.entries.clear(),
});
