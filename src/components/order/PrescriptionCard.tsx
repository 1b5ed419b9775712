import Camera from 'lucide-react-native/icons/camera';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachments } from '../../hooks/useAttachments';
import { createBookingBodyAttachmentUrlsMax } from '../../services/api/generated/validation';
import { Card, IconButton, IconTile, Row, TitleBlock } from '../common';
import { AttachmentRow } from '../photo/AttachmentRow';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';

interface PrescriptionCardProps {
  sellerName: string;
  photos: Attachments;
}

export function PrescriptionCard({ sellerName, photos }: PrescriptionCardProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAdded = photos.urls.length > 0;
  return (
    <Card>
      <Row>
        <IconTile icon={isAdded ? FileCheck : FileText} tone={isAdded ? 'done' : 'waiting'} />
        <TitleBlock
          title={t(isAdded ? 'order.prescription.added' : 'order.prescription.needed')}
          subtitle={t('order.prescription.hint', { name: sellerName })}
        />
        {photos.items.length < createBookingBodyAttachmentUrlsMax && (
          <IconButton
            icon={Camera}
            color={isAdded ? 'primary' : 'onPrimary'}
            fill={isAdded ? 'primaryTint' : 'primary'}
            label={t('photo.add')}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {photos.items.map((item, index) => (
        <AttachmentRow key={item.id} attachments={photos} index={index} />
      ))}
      {isSheetOpen && (
        <PhotoSourceSheet
          title={t('order.prescription.title')}
          onPick={photos.add}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
