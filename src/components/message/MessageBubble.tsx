import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { Message } from '../../services/api';
import { colors, radii, shadows } from '../../styles/theme';
import { AppText, Row } from '../common';
import { isPhoto, UPLOAD_GAP, UploadList } from './UploadList';

const HORIZONTAL_PADDING = 12;
const GROUPED_PHOTO_SIZE = 100;
const SINGLE_PHOTO_SIZE = 2 * GROUPED_PHOTO_SIZE + UPLOAD_GAP;

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
}

export function MessageBubble({ message, isOwn }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { text, attachments, createdAt, readAt } = message;
  const StatusIcon = readAt ? CheckCheck : Check;
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.received,
        attachments.some(isPhoto) && styles.withPhotos,
      ]}
    >
      <UploadList
        uploads={attachments}
        photoSize={attachments.length === 1 ? SINGLE_PHOTO_SIZE : GROUPED_PHOTO_SIZE}
      />
      {text ? (
        <AppText selectable preset="input" color={isOwn ? 'onPrimary' : 'text'}>
          {text}
        </AppText>
      ) : null}
      <Row $gap={4} style={styles.status}>
        <AppText preset="caption" color={isOwn ? 'onPrimary' : 'textSecondary'}>
          {formatTime(createdAt)}
        </AppText>
        {isOwn && (
          <View accessible role="img" aria-label={t(readAt ? 'message.read' : 'message.sent')}>
            <StatusIcon size={16} color={readAt ? colors.leaf : colors.onPrimary} />
          </View>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...shadows.card,
    maxWidth: '84%',
    gap: 4,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingTop: 10,
    paddingBottom: 6,
    borderRadius: radii.dialog,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: colors.primary },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: 4, backgroundColor: colors.surface },
  withPhotos: { width: SINGLE_PHOTO_SIZE + 2 * HORIZONTAL_PADDING },
  status: { alignSelf: 'flex-end' },
});
