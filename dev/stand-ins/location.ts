import type {
  Coordinates,
  LocationService,
  Permissions,
  PermissionStatus,
} from '../../src/services/platform/types';

const POSITION_INTERVAL_MS = 2_000;
const POSITION_TIMEOUT_MS = 10_000;

/** `?position=8.99,38.79` places the preview in Ethiopia from anywhere. */
const fixedPosition = new URLSearchParams(window.location.search)
  .get('position')
  ?.split(',')
  .map(Number);

function getCurrentPosition(): Promise<Coordinates> {
  if (fixedPosition) {
    return Promise.resolve({ lat: fixedPosition[0], lng: fixedPosition[1] });
  }
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { timeout: POSITION_TIMEOUT_MS },
    ),
  );
}

export const browserLocation: LocationService = {
  getCurrentPosition,
  watchPosition(onPosition, onError) {
    const reportPosition = (): Promise<void> => getCurrentPosition().then(onPosition, onError);
    void reportPosition();
    const timer = setInterval(reportPosition, POSITION_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};

const statusByState: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

/** Location follows the browser's permission. The other stand-ins need none. */
export const browserPermissions: Permissions = {
  async check(name) {
    if (name !== 'location' || fixedPosition) {
      return 'granted';
    }
    return statusByState[(await navigator.permissions.query({ name: 'geolocation' })).state];
  },
  async request(name) {
    if ((await browserPermissions.check(name)) === 'denied') {
      await getCurrentPosition().catch(() => undefined);
    }
    return browserPermissions.check(name);
  },
  openSettings: async () => console.info('open settings'),
};
