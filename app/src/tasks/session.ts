import {SIGNED_OUT} from '@village-walk/core';
import {setCredentials} from '../services/api';
import {sessionToken} from '../services/token';
import {type SignedOutReason, useAccount} from '../stores/account';
import {eraseStores} from '../stores/persisted';
import {useSync} from '../stores/sync';

function leaveSession(reason: SignedOutReason) {
  setCredentials(null);
  useAccount.setState({phase: 'signedOut', signedOutReason: reason});
  useSync.setState({failure: null, health: null});
}

export function openSession(token: string): void {
  setCredentials({
    token,
    // A server that never knew the token may be on the wrong database for a
    // while, so nothing is erased and the next start tries again.
    onRejected: code =>
      code === SIGNED_OUT ? closeSession('revoked') : leaveSession('unknown'),
  });
}

export async function closeSession(reason: SignedOutReason): Promise<void> {
  leaveSession(reason);
  // If either fails, the next start finds a dead token or data without one,
  // and finishes the job.
  await Promise.allSettled([eraseStores(), sessionToken.clear()]);
}
