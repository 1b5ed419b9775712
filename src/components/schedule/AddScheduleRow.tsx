import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../common';
import { ScheduleSheet } from './ScheduleSheet';

export function AddScheduleRow({ onAdded }: { onAdded(scheduleId: string): void }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={CalendarPlus}
        title={t('schedule.schedules.add')}
        subtitle={t('schedule.schedules.addHint')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ScheduleSheet onSaved={({ id }) => onAdded(id)} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
