import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common';
import { useInboxPreview } from './inboxQueries';

export function InboxButton({ isOnGradient }: { isOnGradient?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useInboxPreview()?.unreadCount ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('inbox.titleWithUnread', { unreadCount }) : t('inbox.title')}
      color={isOnGradient ? 'onPrimary' : 'primary'}
      fill={isOnGradient ? 'headerTile' : 'transparent'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
