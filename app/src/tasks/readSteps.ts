import {capSteps, SYNC_WINDOW_DAYS} from '@village-walk/core';
import {health} from '../services/health';
import {addReading} from '../stores/ledger';
import {changeRecords, useRecords} from '../stores/records';
import {useSync} from '../stores/sync';
import {spansToRead} from './dayBoundaries';

/** Takes in the health store's steps, and tells whether every day was read. */
export async function readSteps(now: number): Promise<boolean> {
  const {ownerId, spans, readThrough} = useRecords.getState();
  const wanted = readThrough ? spansToRead(spans, readThrough, now) : [];
  if (wanted.length === 0) {
    return false;
  }
  const {access, days, complete} = await health.readSteps(wanted);
  if (useRecords.getState().ownerId !== ownerId) {
    return false;
  }
  changeRecords(ledger => {
    for (const {date, steps, ...span} of days) {
      addReading(ledger, date, capSteps(steps), span);
    }
  });
  // Older days may be beyond what the store allows, and are asked for again.
  const stoppedInWindow =
    access === 'ready' && !complete && days.length < SYNC_WINDOW_DAYS;
  useSync.setState({health: stoppedInWindow ? 'readFailed' : access});
  return complete;
}
