import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecureStorage} from '../services/device';

export const keychainStorage: SecureStorage = {
  async getItem(service) {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async setItem(service, value) {
    // Background fetch reads the token while the phone is locked.
    await setGenericPassword('turnout', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async removeItem(service) {
    await resetGenericPassword({service});
  },
};
