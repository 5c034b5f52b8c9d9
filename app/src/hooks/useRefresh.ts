import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useLastSync} from '../stores/sync';
import {useTask} from './useTask';

/** Renews a screen's cache when the screen comes to the front, and after each sync there. */
export function useRefresh(load: () => Promise<unknown>) {
  const task = useTask(load);
  const {run} = task;
  useFocusEffect(
    useCallback(() => {
      run();
      return useLastSync.subscribe(() => run());
    }, [run]),
  );
  return task;
}
