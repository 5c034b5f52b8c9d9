import {ownKey} from '../../web/phone/thisPhone';
import type {TokenService} from './token.types';

const key = ownKey('keychain');

export const sessionToken: TokenService = {
  read: async () => localStorage.getItem(key),
  save: async token => localStorage.setItem(key, token),
  clear: async () => localStorage.removeItem(key),
};
