import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schedule } from '../../services/api';
import { IconButton, Row, Stack } from '../common';
import { ScheduleField } from './ScheduleField';
import { ScheduleSheet } from './ScheduleSheet';

interface ScheduleSelectorProps {
  schedules: Schedule[];
  selected: Schedule;
  onSelect(scheduleId: string): void;
}

/** Chooses the schedule that the editor shows, and opens it for renaming or deletion. */
export function ScheduleSelector({
  schedules,
  selected,
  onSelect,
}: ScheduleSelectorProps): ReactElement {
  const { t } = useTranslation();
  const [editedSchedule, setEditedSchedule] = useState<Schedule>();
  return (
    <>
      <Row $gap={4} $align="flex-end">
        <Stack $fill>
          <ScheduleField schedules={schedules} value={selected.id} onChange={onSelect} />
        </Stack>
        <IconButton
          icon={Pencil}
          label={t('schedule.schedules.edit')}
          onPress={() => setEditedSchedule(selected)}
        />
      </Row>
      {editedSchedule && (
        <ScheduleSheet schedule={editedSchedule} onClose={() => setEditedSchedule(undefined)} />
      )}
    </>
  );
}
