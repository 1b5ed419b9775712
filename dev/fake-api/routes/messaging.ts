import type {
  Message,
  MessageInput,
  MessagePage,
  Notification,
  NotificationPage,
  NotificationSelection,
  PatientRecord,
  PatientRecordPage,
  Upload,
} from '../../../src/services/api';
import type { LocalFile } from '../../../src/services/platform/types';
import {
  buildMessage,
  buildNotification,
  buildPatientRecord,
  prescriptionUpload,
  resultUpload,
} from '../fixtures/messaging';
import { getInstantFromNow, getInstantOnDay } from '../fixtures/time';
import { addRecord, createId, toPage, updateRecord } from '../records';
import type { FakeRequest, FakeRoutes } from '../types';

export interface MessagingState {
  uploads: Upload[];
  /** Newest first, as are the lists below. */
  messages: Message[];
  notifications: Notification[];
  /** The user's own records are under `self`. */
  recordsByPatientId: Record<string, PatientRecord[]>;
}

export function createMessagingState(): MessagingState {
  const readAt = getInstantFromNow(-5);
  return {
    uploads: [],
    messages: [
      buildMessage({
        text: 'Please bring the vaccination card.',
        createdAt: getInstantFromNow(-25),
        readAt,
      }),
      buildMessage({
        text: 'His blood count is normal.',
        attachments: [resultUpload],
        createdAt: getInstantFromNow(-28),
        readAt,
      }),
      buildMessage({
        sender: 'client',
        text: 'Naol has had a cough for three days. This is his last prescription.',
        attachments: [prescriptionUpload],
        createdAt: getInstantOnDay(-1, '18:40'),
        readAt,
      }),
    ],
    notifications: [buildNotification({ createdAt: getInstantFromNow(-30), readAt })],
    recordsByPatientId: {
      self: [
        buildPatientRecord({
          type: 'result',
          attachments: [resultUpload],
          occurredAt: getInstantOnDay(-5, '15:10'),
        }),
        buildPatientRecord(),
        buildPatientRecord({
          type: 'prescription',
          bookingId: 'order',
          providerName: 'Abay Pharmacy',
          category: 'pharmacy',
          title: '',
          attachments: [prescriptionUpload],
          occurredAt: getInstantOnDay(-40, '11:00'),
        }),
      ],
    },
  };
}

function markRead(records: { readAt?: string }[]): void {
  for (const record of records) {
    record.readAt ??= getInstantFromNow(0);
  }
}

export const messagingRoutes: FakeRoutes = {
  'POST /uploads': ({ body: { file } }: FakeRequest<{ file: LocalFile }>, state): Upload => {
    const id = createId();
    return addRecord(state.uploads, {
      id,
      url: `/uploads/${id}`,
      contentType: file.contentType,
      fileName: file.name,
      sizeBytes: 240_000,
    });
  },
  'GET /uploads/{id}': () => undefined,
  'GET /bookings/{id}/messages': ({ id }, state): MessagePage =>
    toPage(state.messages.filter(message => message.bookingId === id)),
  'POST /bookings/{id}/messages': ({ id, body }: FakeRequest<MessageInput>, state): Message => {
    const text = body.text ?? '';
    const message = buildMessage({
      bookingId: id,
      sender: updateRecord(state.bookings, id, { lastMessageText: text }).viewer,
      text,
      attachments: state.uploads.filter(upload => body.attachmentUrls?.includes(upload.url)),
    });
    state.messages.unshift(message);
    return message;
  },
  'POST /bookings/{id}/messages/read': ({ id }, state) => {
    const { viewer } = updateRecord(state.bookings, id, { unreadMessageCount: 0 });
    markRead(
      state.messages.filter(message => message.bookingId === id && message.sender !== viewer),
    );
  },
  'GET /me/notifications': (_, { notifications }): NotificationPage => ({
    ...toPage(notifications),
    unreadCount: notifications.filter(entry => !entry.readAt).length,
  }),
  'POST /me/notifications/read': (
    { body: { notificationId, bookingId } }: FakeRequest<NotificationSelection>,
    state,
  ) =>
    markRead(
      state.notifications.filter(
        entry =>
          (!notificationId || entry.id === notificationId) &&
          (!bookingId || entry.bookingId === bookingId),
      ),
    ),
  'GET /me/records': ({ query }, state): PatientRecordPage =>
    toPage(state.recordsByPatientId[String(query.patientId ?? 'self')] ?? []),
};
