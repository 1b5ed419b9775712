import notifee, {
  type AndroidChannel,
  AndroidImportance,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { colors } from '../../../styles/theme';
import { i18n } from '../../../translations';
import type { LocalNotification } from '../types';

type ChannelId = LocalNotification['channel'] | 'service';

/** Android fixes these at a channel's creation, so a change needs a new channel id. */
const settingsByChannel: Record<ChannelId, Omit<AndroidChannel, 'id' | 'name'>> = {
  updates: { importance: AndroidImportance.DEFAULT, sound: 'default' },
  reminders: { importance: AndroidImportance.HIGH, sound: 'default' },
  urgent: {
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibrationPattern: [300, 700, 300, 700],
  },
  service: { importance: AndroidImportance.LOW, vibration: false, badge: false },
};

/** Creates the channel, or renames it in the current language, and returns the options that post to it. */
export async function prepareChannel(channelId: ChannelId): Promise<NotificationAndroid> {
  await notifee.createChannel({
    ...settingsByChannel[channelId],
    id: channelId,
    name: i18n.t(`notificationChannel.${channelId}`),
  });
  return {
    channelId,
    smallIcon: 'ic_notification',
    color: colors.primary,
    pressAction: { id: 'default', launchActivity: 'default' },
  };
}
