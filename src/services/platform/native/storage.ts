import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

/** Changing this name discards the state that installed apps have stored. */
const DATABASE_NAME = 'wanza';

export function openStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
