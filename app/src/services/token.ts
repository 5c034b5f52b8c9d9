import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenService} from './token.types';

const service = 'village-walk.session';

export const sessionToken: TokenService = {
  async read() {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },
  async save(token) {
    await setGenericPassword('walker', token, {
      service,
      // A restored backup must not sign in a second phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
