import {localDay, tourStopSchema, userSchema} from '@village-walk/core';
import {callApi} from '../services/api';
import {setUser} from '../stores/account';
import {getSteps} from '../stores/history';
import {useTour} from '../stores/tour';
import {syncOrThrow} from './sync';

export async function loadTourStops(): Promise<void> {
  useTour.setState({
    stops: await callApi('GET', '/tour/stops', tourStopSchema.array()),
  });
}

export async function startLap(lap: number): Promise<void> {
  // The server must hold the old lap's steps to see that it is finished.
  await syncOrThrow();
  const date = localDay(Date.now());
  const stepsBefore = getSteps()[date] ?? 0;
  setUser(
    await callApi('POST', '/tour/start', userSchema, {lap, date, stepsBefore}),
  );
}
