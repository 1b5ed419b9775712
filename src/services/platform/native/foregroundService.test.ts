import { AppState } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';
import { setPlatform } from '../../../../test/platform';
import type { ForegroundTask } from '../types';
import { createForegroundService } from './foregroundService';
import WakeLock from './specs/NativeWakeLock';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('./specs/NativeWakeLock', () => ({ acquireLock: jest.fn(), releaseLock: jest.fn() }));

const library = jest.mocked(notifee);
const task: ForegroundTask = { kind: 'location', title: 'Driving', body: '' };

async function startService() {
  const service = createForegroundService();
  await service.start(task);
  const onHeadlessTaskEnd = jest.fn();
  void library.registerForegroundService.mock.lastCall?.[0]({}).then(onHeadlessTaskEnd);
  return { service, onHeadlessTaskEnd };
}

function enterForeground() {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  AppState.currentState = 'active';
});

it("starts a driver's service with only the location type", async () => {
  await startService();

  expect(library.displayNotification.mock.lastCall?.[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
  });
});

it('keeps the headless task pending when the text is replaced', async () => {
  const { service, onHeadlessTaskEnd } = await startService();

  await service.start({ ...task, title: 'ሥራ ላይ' });

  expect(onHeadlessTaskEnd).not.toHaveBeenCalled();
});

it('ends the headless task on stop', async () => {
  const { service, onHeadlessTaskEnd } = await startService();

  await service.stop();

  expect(onHeadlessTaskEnd).toHaveBeenCalled();
});

it('acquires the wake lock on start', async () => {
  await startService();

  expect(WakeLock?.acquireLock).toHaveBeenCalled();
});

it('releases the wake lock on stop', async () => {
  const { service } = await startService();

  await service.stop();

  expect(WakeLock?.releaseLock).toHaveBeenCalled();
});

it('does not start from the background', async () => {
  AppState.currentState = 'background';

  void createForegroundService().start(task);
  await jest.runAllTimersAsync();

  expect(library.displayNotification).not.toHaveBeenCalled();
});

it('completes a deferred start once the app is active', async () => {
  AppState.currentState = 'background';
  const starting = createForegroundService().start(task);
  await jest.runAllTimersAsync();

  enterForeground();
  await starting;

  expect(library.displayNotification).toHaveBeenCalled();
});

it('drops a deferred start after stop', async () => {
  AppState.currentState = 'background';
  const service = createForegroundService();
  const starting = service.start(task);

  await service.stop();
  enterForeground();
  await starting;

  expect(library.displayNotification).not.toHaveBeenCalled();
});
