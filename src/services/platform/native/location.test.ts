import { createLocationService } from './location';
import LocationWatcher from './specs/NativeLocationWatcher';

// Jest resolves positionUpdates.ios.ts, so these tests cover it too.
jest.mock('./specs/NativeLocationWatcher', () => ({
  startUpdates: jest.fn(),
  stopUpdates: jest.fn(),
  onPosition: jest.fn(() => ({ remove: jest.fn() })),
  onFailure: jest.fn(() => ({ remove: jest.fn() })),
}));

const watcher = jest.mocked(LocationWatcher);
const position = { lat: 9.02, lng: 38.75 };
const emitPosition = () => watcher.onPosition.mock.lastCall?.[0](position);
const emitFailure = (isDisabled: boolean) => watcher.onFailure.mock.lastCall?.[0]({ isDisabled });

beforeEach(() => jest.clearAllMocks());

it('stops the updates after the current position has arrived', async () => {
  const request = createLocationService().getCurrentPosition();

  emitPosition();
  await request;

  expect(watcher.stopUpdates).toHaveBeenCalled();
});

it('keeps waiting for the current position after a transient failure', async () => {
  const request = createLocationService().getCurrentPosition();

  emitFailure(false);
  emitPosition();

  expect(await request).toEqual(position);
});

it('rejects at once when location is switched off', async () => {
  const request = createLocationService().getCurrentPosition();

  emitFailure(true);

  await expect(request).rejects.toThrow('location is disabled');
});

it('rejects when no position arrives in time', async () => {
  const request = createLocationService().getCurrentPosition();

  jest.runOnlyPendingTimers();

  await expect(request).rejects.toThrow('no position within');
});

it("keeps a driver's watch running after a request for the current position", async () => {
  const location = createLocationService();
  location.watchPosition(jest.fn(), jest.fn());
  const request = location.getCurrentPosition();

  emitPosition();
  await request;

  expect(watcher.stopUpdates).not.toHaveBeenCalled();
});
