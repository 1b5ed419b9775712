import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { Notification } from '../../services/api';
import { colors, spacing } from '../../styles/theme';
import { AppText, Card, IconTile, Stack } from '../common';
import { describeEntry } from './describeEntry';
import { tileByNotificationType } from './notificationTiles';

interface InboxRowProps {
  entry: Notification;
  now: number;
  onPress(): void;
}

export function InboxRow({ entry, now, onPress }: InboxRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatElapsed } = useFormatter();
  const isUnread = !entry.readAt;
  const caption = [entry.bookingReference, formatElapsed(entry.createdAt, now)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card onPress={onPress} style={[styles.row, isUnread && styles.unreadRow]}>
      <IconTile {...tileByNotificationType[entry.type]} />
      <Stack $fill $gap={0}>
        <AppText preset={isUnread ? 'heading' : 'input'}>{describeEntry(entry, t)}</AppText>
        {entry.subjectName ? <AppText color="textSecondary">{entry.subjectName}</AppText> : null}
        {entry.slotStart ? (
          <AppText preset="label" color="primary">
            {formatDateTime(entry.slotStart)}
          </AppText>
        ) : null}
        <AppText preset="caption" color="textSecondary">
          {caption}
        </AppText>
      </Stack>
      {isUnread && <View role="img" aria-label={t('inbox.unread')} style={styles.unreadDot} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.gap, borderWidth: 1, borderColor: colors.surface },
  unreadRow: { borderColor: colors.accent },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 7,
    borderRadius: 5,
    backgroundColor: colors.primary,
  },
});
