import type {StaffMember} from '@village-walk/core';
import type {AuthProvider, HttpError} from 'react-admin';
import {request} from './request';

const isSignedOut = (error: HttpError) => error.status === 401;

// An unreachable server signs nobody out.
async function checkError(error: HttpError) {
  if (isSignedOut(error)) {
    throw error;
  }
}

export const authProvider: AuthProvider = {
  login: credentials => request('POST', 'session', credentials),
  async logout() {
    await request('DELETE', 'session').catch(error => {
      if (!isSignedOut(error)) {
        throw error;
      }
    });
  },
  async checkAuth() {
    await request('GET', 'session').catch(checkError);
  },
  checkError,
  async getIdentity() {
    const {username} = await request<StaffMember>('GET', 'session');
    return {id: username, fullName: username};
  },
};
