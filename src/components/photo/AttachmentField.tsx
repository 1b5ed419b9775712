import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attachments } from '../../hooks/useAttachments';
import { createBookingBodyAttachmentUrlsMax } from '../../services/api/generated/validation';
import { Button, Field, type FieldProps } from '../common';
import { AttachmentRow } from './AttachmentRow';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface AttachmentFieldProps extends FieldProps {
  attachments: Attachments;
}

/** A form's photos, from useAttachments. */
export function AttachmentField({ attachments, ...field }: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Field {...field}>
      {attachments.items.map((item, index) => (
        <AttachmentRow key={item.id} attachments={attachments} index={index} />
      ))}
      {attachments.items.length < createBookingBodyAttachmentUrlsMax && (
        <Button
          variant="outline"
          icon={Camera}
          label={t('photo.add')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <PhotoSourceSheet
          title={field.label}
          onPick={attachments.add}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
