import {
  type GroupPreview,
  groupPreviewSchema,
  type TransferCode,
  transferCodeSchema,
  type UserChanges,
  userSchema,
} from '@village-walk/core';
import {callApi} from '../services/api';
import {setUser} from '../stores/account';
import {useSync} from '../stores/sync';
import {closeSession} from './session';
import {syncOrThrow} from './sync';

export const updateProfile = (changes: UserChanges): Promise<void> =>
  callApi('PATCH', '/users/me', userSchema, changes).then(setUser);

export const previewGroup = (code: string): Promise<GroupPreview> =>
  callApi('POST', '/groups/preview', groupPreviewSchema, {code});

export const joinGroup = (code: string): Promise<void> =>
  callApi('POST', '/groups/join', userSchema, {code}).then(setUser);

export const leaveGroup = (): Promise<void> =>
  callApi('POST', '/groups/leave', userSchema, {}).then(setUser);

/** Null while the health store holds days that it would not give up. */
export async function issueTransferCode(
  pin: string,
  {leaveUnreadDays = false} = {},
): Promise<TransferCode | null> {
  await syncOrThrow();
  if (useSync.getState().health === 'readFailed' && !leaveUnreadDays) {
    return null;
  }
  return callApi('POST', '/transfer/issue', transferCodeSchema, {pin});
}

export async function deleteAccount(): Promise<void> {
  await callApi('DELETE', '/users/me', userSchema);
  await closeSession('deleted');
}
