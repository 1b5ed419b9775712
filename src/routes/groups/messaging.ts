import { FamilyRecordsScreen } from '../../screens/record/FamilyRecordsScreen';
import { InboxScreen } from '../../screens/inbox/InboxScreen';
import { MessagesScreen } from '../../screens/message/MessagesScreen';
import { ReminderSettingsScreen } from '../../screens/inbox/ReminderSettingsScreen';
import type { ScreenGroup } from '../types';

export type MessagingParams = {
  Inbox: undefined;
  Messages: { bookingId: string };
  FamilyRecords: undefined;
  ReminderSettings: undefined;
};

export const messagingScreens: ScreenGroup<MessagingParams> = {
  Inbox: InboxScreen,
  Messages: MessagesScreen,
  FamilyRecords: FamilyRecordsScreen,
  ReminderSettings: ReminderSettingsScreen,
};
