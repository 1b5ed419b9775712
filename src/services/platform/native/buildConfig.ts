import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { BuildConfig } from '../types';

export function readBuildConfig(): BuildConfig {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set: copy .env.example to .env and rebuild the app');
  }
  return { apiUrl: Config.API_URL.replace(/\/+$/, '') };
}

/** Google Maps crashes when it mounts without a key. iOS uses Apple Maps, which needs none. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}
