import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../types';

const SERVICE = 'et.wanza.app.session';
const USERNAME = 'session';

export const secureStorage: SecureStorage = {
  async read() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async write(value) {
    // An online driver's tokens rotate while the screen is locked, so access needs no unlock or biometrics.
    await setGenericPassword(USERNAME, value, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await resetGenericPassword({ service: SERVICE });
  },
};
