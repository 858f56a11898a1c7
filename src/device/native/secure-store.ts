import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecureStore} from '../core-device';

export const secureStore: SecureStore = {
  async get(service) {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : undefined;
  },

  async set(service, secret) {
    const isStored = await setGenericPassword('linefolio', secret, {
      service,
      // Keeps the token out of backups and off other devices.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!isStored) {
      throw new Error('The keychain did not store the secret');
    }
  },

  async remove(service) {
    await resetGenericPassword({service});
  },
};
