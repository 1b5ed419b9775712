import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttachments } from '../../hooks/useAttachments';
import { useStoreBooking } from '../../hooks/useStoreBooking';
import { useZodForm } from '../../hooks/useZodForm';
import { type Booking, type BookingUpdate, updateBooking } from '../../services/api';
import { updateBookingBody } from '../../services/api/generated/validation';
import { needsPrescription } from '../../utils/bookingStatus';
import { Button, ErrorNotice, FormTextField, Sheet } from '../common';
import { AttachmentField } from '../photo/AttachmentField';

const notesSchema = updateBookingBody.pick({ notes: true });

const attachmentLabelByKind = {
  appointment: 'booking.notes.photos',
  order: 'order.prescription.title',
  ambulance: 'booking.notes.photos',
  tourism: 'tourism.reports',
} as const;

interface NotesSheetProps {
  title: string;
  booking: Booking;
  onClose(): void;
}

export function NotesSheet({ title, booking, onClose }: NotesSheetProps): ReactElement {
  const { t } = useTranslation();
  const storeBooking = useStoreBooking();
  const form = useZodForm(notesSchema, { notes: booking.notes });
  const attachments = useAttachments(
    booking.kind === 'order' ? 'prescription' : 'attachment',
    booking.attachmentUrls,
  );
  const mutation = useMutation({
    mutationFn: (update: BookingUpdate) => updateBooking(booking.id, update),
    onSuccess(updated) {
      storeBooking(updated);
      onClose();
    },
  });
  const submit = form.handleSubmit(({ notes }) =>
    mutation.mutate({ notes, attachmentUrls: attachments.urls }),
  );
  const hasChangedPhotos =
    attachments.isIncomplete || attachments.urls.join() !== booking.attachmentUrls.join();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty || hasChangedPhotos}
    >
      <FormTextField
        control={form.control}
        name="notes"
        label={t('booking.notes.label')}
        isOptional
        multiline
      />
      <AttachmentField
        attachments={attachments}
        label={t(attachmentLabelByKind[booking.kind])}
        isOptional={!needsPrescription(booking)}
      />
      <ErrorNotice error={mutation.error} onRetry={attachments.isIncomplete ? undefined : submit} />
      <Button
        label={t('common.save')}
        isBusy={mutation.isPending}
        isDisabled={attachments.isIncomplete}
        onPress={submit}
      />
    </Sheet>
  );
}
