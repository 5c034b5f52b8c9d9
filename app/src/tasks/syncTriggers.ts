import {localDay} from '@village-walk/core';
import {millisecondsInMinute} from 'date-fns/constants';
import {AppState} from 'react-native';
import {onReconnect} from '../services/connection';
import {useAccount} from '../stores/account';
import {useToday} from '../stores/today';
import {startUp} from './startUp';
import {sync} from './sync';

/** A timer set for midnight would miss a change of zone or clock. */
function onEveryMinute(listener: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  function wait() {
    timer = setTimeout(() => {
      wait();
      listener();
    }, millisecondsInMinute - (Date.now() % millisecondsInMinute));
  }
  wait();
  return () => clearTimeout(timer);
}

function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Gives the function that stops watching. */
export function watchSyncTriggers(): () => void {
  const stops = [
    onForeground(() =>
      useAccount.getState().phase === 'locked' ? startUp() : sync(),
    ),
    onReconnect(sync),
    onEveryMinute(() => {
      if (localDay(Date.now()) !== useToday.getState()) {
        sync();
      }
    }),
  ];
  return () => stops.forEach(stop => stop());
}
