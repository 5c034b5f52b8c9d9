import {setCredentials} from '../services/api';
import {sessionToken} from '../services/token';
import {type SignedOutReason, useAccount} from '../stores/account';
import {eraseStores} from '../stores/persisted';
import {useSync} from '../stores/sync';

export function openSession(token: string): void {
  setCredentials({token, onRevoked: () => closeSession('revoked')});
}

export async function closeSession(reason: SignedOutReason): Promise<void> {
  setCredentials(null);
  useAccount.setState({phase: 'signedOut', signedOutReason: reason});
  useSync.setState({failure: null, health: null});
  // If either fails, the next start finds a dead token or data without one,
  // and finishes the job.
  await Promise.allSettled([eraseStores(), sessionToken.clear()]);
}
