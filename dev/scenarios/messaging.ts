import { NotificationType } from '../../src/services/api';
import type { FakeApi } from '../fake-api/FakeApi';
import { buildAppointment } from '../fake-api/fixtures/bookings';
import {
  buildMessage,
  buildNotification,
  prescriptionUpload,
  resultUpload,
} from '../fake-api/fixtures/messaging';
import { getInstantFromNow, getInstantOnDay } from '../fake-api/fixtures/time';
import { buildUser } from '../fake-api/fixtures/users';
import type { AppSetup, Scenario } from './types';

const user = buildUser('client');
const thread: AppSetup = { user, route: ['Messages', { bookingId: 'appointment' }] };
const inbox: AppSetup = { user, route: ['Inbox'] };
const reminders: AppSetup = { user, route: ['ReminderSettings'] };
const records: AppSetup = { user, route: ['FamilyRecords'] };

function addLongMessages({ state }: FakeApi): void {
  const photos = ['front', 'back', 'label'].map(id => ({ ...prescriptionUpload, id }));
  const fileName = 'Complete blood count with differential and peripheral smear, Naol Tesfaye.pdf';
  state.bookings = [buildAppointment({ viewer: 'provider' })];
  state.messages = [
    buildMessage({
      text: 'Give one spoon after each meal for five days. If the fever passes 39 degrees, come in at once.',
      attachments: [{ ...resultUpload, fileName, sizeBytes: 2_400_000 }],
    }),
    buildMessage({ sender: 'client', text: 'እነዚህን መድኃኒቶች እየወሰደ ነው።', attachments: photos }),
  ];
}

function addUnreadEntries({ state }: FakeApi): void {
  const order = { bookingId: 'order', bookingReference: 'W-3HD9XP', subjectName: 'Abay Pharmacy' };
  const yesterday = getInstantFromNow(-26 * 60);
  state.notifications = [
    buildNotification({ type: 'earlier_slot', slotStart: getInstantOnDay(1, '09:30') }),
    buildNotification({ type: 'message_received', createdAt: getInstantFromNow(-25) }),
    ...state.notifications,
    buildNotification({
      ...order,
      type: 'booking_completed',
      bookingKind: 'order',
      createdAt: yesterday,
      readAt: yesterday,
    }),
    buildNotification({ ...order, type: 'ride_assigned', createdAt: yesterday, readAt: yesterday }),
  ];
}

export const messagingScenarios: Scenario[] = [
  {
    ...thread,
    name: 'messaging/thread',
    hasNetworkStates: true,
    getForm: t => ({
      submitLabel: t('message.send'),
      values: { [t('message.write')]: 'Should he eat before the visit?' },
    }),
  },
  { ...thread, name: 'messaging/thread-long', prepare: addLongMessages },
  { ...thread, name: 'messaging/thread-empty', route: ['Messages', { bookingId: 'order' }] },
  {
    ...thread,
    name: 'messaging/thread-photo',
    listPresses: t => [t('photo.numbered', { number: 1 })],
  },
  { ...thread, name: 'messaging/thread-attach', listPresses: t => [t('message.attach')] },
  {
    ...thread,
    name: 'messaging/thread-draft',
    listPresses: t => [t('message.attach'), t('photo.choosePdf')],
  },
  {
    ...thread,
    name: 'messaging/thread-closed',
    prepare: api => {
      api.state.bookings = [buildAppointment({ state: 'cancelled', allowedActions: [] })];
    },
  },
  {
    user,
    name: 'messaging/row-unread',
    route: ['BookingDetail', { bookingId: 'appointment' }],
    prepare: api => {
      const lastMessageText = api.state.messages[0].text;
      api.state.bookings = [buildAppointment({ lastMessageText, unreadMessageCount: 2 })];
    },
  },
  { ...inbox, name: 'messaging/inbox', prepare: addUnreadEntries, hasNetworkStates: true },
  {
    ...inbox,
    name: 'messaging/inbox-types',
    prepare: api => {
      api.state.notifications = Object.values(NotificationType).map(type =>
        buildNotification({ type }),
      );
    },
  },
  {
    ...inbox,
    name: 'messaging/inbox-empty',
    prepare: api => {
      api.state.notifications = [];
    },
  },
  { ...reminders, name: 'messaging/reminders' },
  { ...reminders, name: 'messaging/reminders-denied', permissions: { notifications: 'denied' } },
  { ...reminders, name: 'messaging/reminders-blocked', permissions: { notifications: 'blocked' } },
  {
    name: 'messaging/on-duty-blocked',
    user: buildUser('provider'),
    storedState: { preferences: { isOnDuty: true } },
    permissions: { notifications: 'blocked' },
  },
  { ...records, name: 'messaging/records', hasNetworkStates: true },
  {
    ...records,
    name: 'messaging/records-empty',
    prepare: api => {
      api.state.recordsByPatientId = {};
    },
  },
];
