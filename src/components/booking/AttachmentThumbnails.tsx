import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../common';
import { PhotoThumbnail } from '../photo/PhotoThumbnail';

export function AttachmentThumbnails({ urls }: { urls: string[] }): ReactElement | null {
  const { t } = useTranslation();
  return urls.length === 0 ? null : (
    <Row $wrap $gap={8}>
      {urls.map((url, index) => (
        <PhotoThumbnail key={url} url={url} label={t('photo.numbered', { number: index + 1 })} />
      ))}
    </Row>
  );
}
