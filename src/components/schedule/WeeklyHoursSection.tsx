import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingConflict, Schedule } from '../../services/api';
import { WEEKDAYS } from '../../utils/schedules';
import { Notice, SectionHeader } from '../common';
import { ConflictSheet } from './ConflictSheet';
import { DayHoursSheet } from './DayHoursSheet';
import { WeeklyHoursCard } from './WeeklyHoursCard';

interface WeeklyHoursSectionProps {
  schedule: Schedule;
  hasSlots: boolean;
}

export function WeeklyHoursSection({ schedule, hasSlots }: WeeklyHoursSectionProps): ReactElement {
  const { t } = useTranslation();
  const [editedWeekday, setEditedWeekday] = useState<number>();
  const [conflicts, setConflicts] = useState<BookingConflict[]>([]);
  return (
    <>
      {schedule.hours.length === 0 && (
        <Notice
          tone="waiting"
          message={t(hasSlots ? 'schedule.hours.missingForSlots' : 'schedule.hours.missing')}
          action={{ label: t('schedule.hours.set'), onPress: () => setEditedWeekday(WEEKDAYS[0]) }}
        />
      )}
      <SectionHeader title={t('schedule.hours.title')} />
      <WeeklyHoursCard hours={schedule.hours} onEditDay={setEditedWeekday} />
      {editedWeekday !== undefined && (
        <DayHoursSheet
          schedule={schedule}
          weekday={editedWeekday}
          hasSlots={hasSlots}
          onClose={() => setEditedWeekday(undefined)}
          onSaved={newConflicts => {
            setEditedWeekday(undefined);
            setConflicts(newConflicts);
          }}
        />
      )}
      <ConflictSheet conflicts={conflicts} onClose={() => setConflicts([])} />
    </>
  );
}
