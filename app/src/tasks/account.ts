import {
  type GroupPreview,
  groupPreviewSchema,
  localDay,
  sessionSchema,
  type SignUp,
  type TransferCode,
  transferCodeSchema,
  type TransferRedeem,
  type UserChanges,
  userSchema,
} from '@village-walk/core';
import {v4 as uuid} from 'uuid';
import {callApi, getCredentials} from '../services/api';
import {sessionToken} from '../services/token';
import {findUser, setUser, useAccount} from '../stores/account';
import {saveStores} from '../stores/persisted';
import {useSignInAttempt} from '../stores/signInAttempt';
import {requestHealthAccess} from './healthAccess';
import {closeSession, openSession} from './session';
import {sync, syncOrThrow} from './sync';

async function signIn(path: string, body: object) {
  const requestId = useSignInAttempt.getState().requestId ?? uuid();
  useSignInAttempt.setState({requestId});
  await saveStores();
  const {token} = await callApi('POST', path, sessionSchema, {
    ...body,
    requestId,
  });
  await sessionToken.save(token);
  useSignInAttempt.setState({requestId: null});
  openSession(token);
  await sync();
  // The account exists even if its first download failed.
  if (getCredentials() && !findUser()) {
    useAccount.setState({phase: 'resuming'});
  }
}

export const signUp = (
  form: Omit<SignUp, 'today' | 'requestId'>,
): Promise<void> => signIn('/users', {...form, today: localDay(Date.now())});

export async function restoreAccount(
  form: Omit<TransferRedeem, 'requestId'>,
): Promise<void> {
  await signIn('/transfer/redeem', form);
  await requestHealthAccess();
}

export const updateProfile = (changes: UserChanges): Promise<void> =>
  callApi('PATCH', '/users/me', userSchema, changes).then(setUser);

export const previewGroup = (code: string): Promise<GroupPreview> =>
  callApi('POST', '/groups/preview', groupPreviewSchema, {code});

export const joinGroup = (code: string): Promise<void> =>
  callApi('POST', '/groups/join', userSchema, {code}).then(setUser);

export const leaveGroup = (): Promise<void> =>
  callApi('POST', '/groups/leave', userSchema, {}).then(setUser);

export async function issueTransferCode(pin: string): Promise<TransferCode> {
  await syncOrThrow();
  return callApi('POST', '/transfer/issue', transferCodeSchema, {pin});
}

export async function deleteAccount(): Promise<void> {
  await callApi('DELETE', '/users/me', userSchema);
  await closeSession('deleted');
}
