import * as Keychain from 'react-native-keychain';

import type { KeyValueStore } from '../services';

// Without `accessGroup`, iOS stores an item in the first group of Moggy.entitlements. The
// notification service extension shares that group, and finds the pairing by this service name.
function getOptions(key: string) {
  return { service: `dev.moggy.app.${key}` };
}

export const keychainStore: KeyValueStore = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword(getOptions(key));
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await Keychain.setGenericPassword(key, value, {
      ...getOptions(key),
      // Notification actions read the token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword(getOptions(key));
  },
};
