import notifee, { AlarmType, EventType } from 'react-native-notify-kit';
import { applyLanguage } from '../../../translations';
import type { LocalNotification } from '../types';
import { createNotificationService } from './notifications';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const library = jest.mocked(notifee);
const data = { source: 'reminder' };
const reminder: LocalNotification = { id: '1', channel: 'reminders', title: '', body: '', data };

function pressInBackground() {
  const event = { type: EventType.PRESS, detail: { notification: { data } } };
  return library.onBackgroundEvent.mock.lastCall?.[0](event);
}

function mockLaunchPress() {
  library.getInitialNotification.mockResolvedValue({
    notification: { data },
    pressAction: { id: 'default' },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getInitialNotification.mockResolvedValue(null);
});

it("names a channel in the app's language", async () => {
  applyLanguage('am');

  await createNotificationService().show(reminder);

  expect(library.createChannel.mock.lastCall?.[0].name).toBe('የቀጠሮ አስታዋሾች');
});

it('schedules an alarm that fires in Doze', async () => {
  await createNotificationService().schedule(reminder, Date.now() + 60_000);

  expect(library.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

it('cancels only after an earlier schedule call has finished', async () => {
  const notifications = createNotificationService();

  await Promise.all([notifications.schedule(reminder, Date.now()), notifications.cancelAll()]);

  expect(library.cancelAllNotifications.mock.invocationCallOrder[0]).toBeGreaterThan(
    library.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

it('shows a notification after an earlier one has failed', async () => {
  const notifications = createNotificationService();
  library.displayNotification.mockRejectedValueOnce(new Error('refused'));
  await expect(notifications.show(reminder)).rejects.toThrow('refused');

  await notifications.show(reminder);

  expect(library.displayNotification).toHaveBeenCalledTimes(2);
});

it('reports a press from the background', async () => {
  const listener = jest.fn();
  createNotificationService().subscribeToPresses(listener);

  await pressInBackground();

  expect(listener).toHaveBeenCalledWith(data);
});

it('reports the press that launched the app to every subscriber', async () => {
  mockLaunchPress();
  const notifications = createNotificationService();
  const secondListener = jest.fn();

  notifications.subscribeToPresses(jest.fn());
  notifications.subscribeToPresses(secondListener);
  await jest.runAllTimersAsync();

  expect(secondListener).toHaveBeenCalledWith(data);
});

it('reports a launch press once when it also arrives as an event', async () => {
  mockLaunchPress();
  const notifications = createNotificationService();
  const listener = jest.fn();
  await pressInBackground();

  notifications.subscribeToPresses(listener);
  await jest.runAllTimersAsync();

  expect(listener).toHaveBeenCalledTimes(1);
});
