import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Booking } from '../../services/api';
import { needsPrescription } from '../../utils/bookingStatus';
import { AppText, Card, SectionHeader } from '../common';
import { AttachmentThumbnails } from './AttachmentThumbnails';
import { NotesSheet } from './NotesSheet';

/** The client's notes and photos, with Edit while the server allows it. */
export function NotesCard({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const isEditable = booking.allowedActions.includes('edit');
  const isEmpty = !booking.notes && booking.attachmentUrls.length === 0;
  // The sheet outlives the edit action, so that an accept during typing does not drop the text unseen.
  if (isEmpty && !isEditable && !isEditing) {
    return null;
  }
  const title = t(
    needsPrescription(booking) ? 'booking.notes.prescriptionTitle' : 'booking.notes.title',
  );
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={title}
        action={
          isEditable ? { label: t('common.edit'), onPress: () => setIsEditing(true) } : undefined
        }
      />
      {isEmpty && <AppText color="textSecondary">{t('booking.notes.empty')}</AppText>}
      {booking.notes ? <AppText selectable>{booking.notes}</AppText> : null}
      <AttachmentThumbnails urls={booking.attachmentUrls} />
      {isEditing && (
        <NotesSheet title={title} booking={booking} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

// SectionHeader's touch target supplies the rest of the top padding.
const styles = StyleSheet.create({ card: { paddingTop: 10 } });
