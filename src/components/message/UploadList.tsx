import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOpenUpload } from '../../hooks/useOpenUpload';
import type { Upload } from '../../services/api';
import { colors, radii } from '../../styles/theme';
import { AppText, IconTile, Row, Stack, Touchable } from '../common';
import { PhotoThumbnail } from '../photo/PhotoThumbnail';

export const UPLOAD_GAP = 6;

const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_MEGABYTE = 1_000_000;

export function isPhoto(upload: Upload): boolean {
  return upload.contentType.startsWith('image/');
}

interface UploadListProps {
  uploads: Upload[];
  photoSize: number;
}

/** Photos that open in the viewer, and PDFs that open in another app. */
export function UploadList({ uploads, photoSize }: UploadListProps): ReactElement | null {
  const { t } = useTranslation();
  if (uploads.length === 0) {
    return null;
  }
  const documents = uploads.filter(upload => !isPhoto(upload));
  const photos = uploads.filter(isPhoto);
  return (
    <Stack $gap={UPLOAD_GAP}>
      {photos.length > 0 && (
        <Row $wrap $gap={UPLOAD_GAP}>
          {photos.map(({ id, url }, index) => (
            <PhotoThumbnail
              key={id}
              url={url}
              size={photoSize}
              label={t('photo.numbered', { number: index + 1 })}
            />
          ))}
        </Row>
      )}
      {documents.map(upload => (
        <DocumentRow key={upload.id} upload={upload} />
      ))}
    </Stack>
  );
}

function DocumentRow({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const { isOpening, openUpload } = useOpenUpload(upload);
  const { fileName, sizeBytes } = upload;
  return (
    <Touchable
      aria-label={t('message.openFile', { fileName })}
      aria-busy={isOpening}
      disabled={isOpening}
      onPress={openUpload}
      style={styles.document}
    >
      <IconTile icon={FileText} size={36} />
      <Stack $gap={0} style={styles.documentText}>
        <AppText preset="label" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText preset="caption" color="textSecondary">
          {sizeBytes < BYTES_PER_MEGABYTE
            ? t('message.pdfKilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
            : t('message.pdfMegabytes', { size: (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1) })}
        </AppText>
      </Stack>
      <Stack>
        {isOpening ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Download size={20} color={colors.primary} />
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  // A flex basis of 0 would collapse inside a bubble, which takes the width of its content.
  documentText: { flexGrow: 1, flexShrink: 1 },
});
