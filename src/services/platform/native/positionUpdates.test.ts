import Geolocation from '@react-native-community/geolocation';
// Without the extension, Jest resolves the iOS implementation.
import { startPositionUpdates } from './positionUpdates.ts';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const watchPosition = jest.mocked(Geolocation.watchPosition);
const observer = { onPosition: jest.fn(), onFailure: jest.fn() };
const LOCATION_OFF_MESSAGE = 'Location not available (FusedLocationProvider/settings).';

function emitError(message: string) {
  const codes = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
  watchPosition.mock.lastCall?.[1]?.({ ...codes, code: codes.POSITION_UNAVAILABLE, message });
}

beforeEach(() => jest.clearAllMocks());

it('requests positions of a phone that does not move', () => {
  startPositionUpdates(observer);

  expect(watchPosition.mock.lastCall?.[2]).toMatchObject({ distanceFilter: 0 });
});

it('reports a lost signal as transient', () => {
  startPositionUpdates(observer);

  emitError('Location not available (FusedLocationProvider).');

  expect(observer.onFailure).toHaveBeenCalledWith({ isDisabled: false });
});

it('restarts a watch that found location switched off', () => {
  startPositionUpdates(observer);

  emitError(LOCATION_OFF_MESSAGE);
  jest.runOnlyPendingTimers();

  expect(watchPosition).toHaveBeenCalledTimes(2);
});

it('does not restart after it was stopped', () => {
  const stopUpdates = startPositionUpdates(observer);
  emitError(LOCATION_OFF_MESSAGE);

  stopUpdates();
  jest.runOnlyPendingTimers();

  expect(watchPosition).toHaveBeenCalledTimes(1);
});
