import { useIsFocused, useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { BookingConflict } from '../../services/api';
import { Button, MenuRow, Notice, Sheet } from '../common';

interface ConflictSheetProps {
  conflicts: BookingConflict[];
  onClose(): void;
}

/** The appointments in a time that is no longer open. It hides while one of them is shown, and then returns. */
export function ConflictSheet({ conflicts, onClose }: ConflictSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  if (conflicts.length === 0 || !isFocused) {
    return null;
  }
  return (
    <Sheet title={t('schedule.conflicts.title')} onClose={onClose}>
      <Notice tone="waiting" icon={TriangleAlert} message={t('schedule.conflicts.message')} />
      {conflicts.map(({ bookingId, patientName, slotStart }) => (
        <MenuRow
          key={bookingId}
          icon={User}
          title={patientName}
          subtitle={formatter.formatDateTime(slotStart)}
          onPress={() => navigation.navigate('BookingDetail', { bookingId })}
        />
      ))}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
