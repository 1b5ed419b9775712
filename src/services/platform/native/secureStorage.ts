import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../types';
import { createSerialQueue } from './serialQueue';

const SERVICE = 'et.wanza.app.session';
const USERNAME = 'session';

// On Android the library runs a write in a coroutine and a reset at once, so a reset could overtake a write.
const enqueue = createSerialQueue();

export const secureStorage: SecureStorage = {
  async read() {
    const credentials = await enqueue(() => getGenericPassword({ service: SERVICE }));
    return credentials ? credentials.password : null;
  },
  async write(value) {
    await enqueue(() =>
      // An online driver's tokens rotate while the screen is locked, so access needs no unlock or biometrics.
      setGenericPassword(USERNAME, value, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      }),
    );
  },
  async clear() {
    await enqueue(() => resetGenericPassword({ service: SERVICE }));
  },
};
