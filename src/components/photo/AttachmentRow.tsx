import FileText from 'lucide-react-native/icons/file-text';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Attachment, Attachments } from '../../hooks/useAttachments';
import { colors } from '../../styles/theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { AppText, controlStyle, IconButton, IconTile, Row, Stack } from '../common';
import { PhotoThumbnail } from './PhotoThumbnail';

const PREVIEW_SIZE = 48;
const PDF_CONTENT_TYPE = 'application/pdf';

interface AttachmentRowProps {
  attachments: Attachments;
  index: number;
}

/** One attachment with its upload's progress or failure. */
export function AttachmentRow({ attachments, index }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const attachment = attachments.items[index];
  const label = t('photo.numbered', { number: index + 1 });
  return (
    <Row $gap={8} style={styles.row}>
      <Preview attachment={attachment} label={label} />
      <Stack $fill $gap={2}>
        <AppText preset="label" numberOfLines={1} ellipsizeMode="middle">
          {attachment.file?.contentType === PDF_CONTENT_TYPE ? attachment.file.name : label}
        </AppText>
        <UploadStatus attachment={attachment} />
      </Stack>
      {attachment.error ? (
        <IconButton
          icon={RotateCw}
          label={t('common.retry')}
          onPress={() => attachments.retry(attachment)}
        />
      ) : null}
      <IconButton
        icon={X}
        color="textSecondary"
        label={t('photo.removeNumbered', { number: index + 1 })}
        onPress={() => attachments.remove(attachment.id)}
      />
    </Row>
  );
}

function Preview({
  attachment: { file, url },
  label,
}: {
  attachment: Attachment;
  label: string;
}): ReactElement | null {
  if (file?.contentType === PDF_CONTENT_TYPE) {
    return <IconTile icon={FileText} size={PREVIEW_SIZE} />;
  }
  if (file) {
    return <PhotoThumbnail file={file} label={label} size={PREVIEW_SIZE} />;
  }
  return url ? <PhotoThumbnail url={url} label={label} size={PREVIEW_SIZE} /> : null;
}

function UploadStatus({ attachment }: { attachment: Attachment }): ReactElement {
  const { t } = useTranslation();
  const errorMessage = attachment.error ? getErrorMessage(attachment.error) : undefined;
  useAnnouncement(errorMessage);
  if (errorMessage) {
    return (
      <AppText role="alert" preset="caption" color="danger">
        {errorMessage}
      </AppText>
    );
  }
  if (attachment.url) {
    return (
      <AppText preset="caption" color="success">
        {t('photo.uploaded')}
      </AppText>
    );
  }
  const percent = Math.round(attachment.progress * 100);
  return (
    <>
      <AppText preset="caption" color="textSecondary">
        {t('photo.uploading', { percent })}
      </AppText>
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { ...controlStyle, padding: 8, paddingRight: 2 },
  progress: { height: 3, borderRadius: 2, backgroundColor: colors.primary },
});
