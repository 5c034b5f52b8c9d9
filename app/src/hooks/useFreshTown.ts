import {useEffect} from 'react';
import {useTown} from '../stores/town';
import {refreshTown} from '../tasks/town';
import {useTask} from './useTask';

/** The town's stored details, fetched anew as the screen opens. */
export function useFreshTown() {
  const {run, error} = useTask(refreshTown);
  useEffect(() => {
    run();
  }, [run]);
  return {...useTown(), error, retry: run};
}
