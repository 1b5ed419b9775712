import { openWebSocket } from '../openWebSocket';
import type { PlatformServices } from '../types';
import { isMapAvailable, readBuildConfig } from './buildConfig';
import { CameraView } from './CameraView';
import { createConnectivity } from './connectivity';
import { startCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { externalApps } from './externalApps';
import { files } from './files';
import { createForegroundService } from './foregroundService';
import { createLocationService } from './location';
import { MapView } from './MapView';
import { createNotificationService } from './notifications';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { secureStorage } from './secureStorage';
import { openStorage } from './storage';

/** Call it once while the bundle loads: the system can deliver a notification event before any UI exists. */
export function startNativeServices(): PlatformServices {
  const crashReporter = startCrashReporter();
  const config = readBuildConfig();
  return {
    config,
    httpAdapter: 'xhr',
    openSocket: openWebSocket,
    storage: openStorage(),
    secureStorage,
    connectivity: createConnectivity(config.apiUrl),
    permissions,
    location: createLocationService(),
    pickers,
    files,
    notifications: createNotificationService(),
    foregroundService: createForegroundService(),
    externalApps,
    crashReporter,
    CameraView,
    DateTimePicker,
    MapView: isMapAvailable() ? MapView : null,
  };
}
