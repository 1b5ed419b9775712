import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '../../services/api';
import { colors } from '../../styles/theme';
import { AppText, Card, IconTile, Row, Stack, Tag } from '../common';

/** The booking's last message. Renders nothing when there is nothing to read and nobody to write to. */
export function MessagesRow({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: bookingId, lastMessageText, unreadMessageCount, allowedActions } = booking;
  const hasMessages = lastMessageText !== undefined;
  if (!hasMessages && !allowedActions.includes('message')) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('Messages', { bookingId })}>
      <Row>
        <IconTile icon={MessageCircle} />
        <Stack $fill $gap={0}>
          <Row $spread $wrap $gap={4}>
            <AppText preset="heading">{t('message.title')}</AppText>
            {unreadMessageCount > 0 && (
              <Tag
                tone="primary"
                label={t('message.unreadCount', { unreadCount: unreadMessageCount })}
              />
            )}
          </Row>
          <AppText color={unreadMessageCount > 0 ? 'text' : 'textSecondary'} numberOfLines={2}>
            {hasMessages ? lastMessageText || t('message.attachment') : t('message.write')}
          </AppText>
        </Stack>
        <ChevronRight size={20} color={colors.textSecondary} />
      </Row>
    </Card>
  );
}
