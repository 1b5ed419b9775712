import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { type Schedule, useListBlockedTimes } from '../../services/api';
import { overlapsDate } from '../../utils/blockedTimes';
import { addDays, getToday } from '../../utils/calendar';
import { BOOKABLE_DAY_COUNT } from '../../utils/slots';
import { DayStrip } from '../appointment/DayStrip';
import { Stack } from '../common';
import { BlockedTimeRow } from './BlockedTimeRow';
import { BlockTimeHeader } from './BlockTimeHeader';

const PAST_DAY_COUNT = 365;

interface AgendaHeaderProps {
  schedules: Schedule[];
  date: string;
  onDateChange(date: string): void;
}

/** The day strip and the blocked times above a day's appointments. */
export function AgendaHeader({ schedules, date, onDateChange }: AgendaHeaderProps): ReactElement {
  const formatter = useFormatter();
  const today = getToday();
  const blockedTimes = useListBlockedTimes().data?.items.filter(entry => overlapsDate(entry, date));
  const namedSchedules = schedules.length > 1 ? schedules : [];
  return (
    <Stack>
      <DayStrip
        firstDate={addDays(today, -PAST_DAY_COUNT)}
        lastDate={addDays(today, BOOKABLE_DAY_COUNT)}
        value={date}
        onChange={onDateChange}
      />
      <BlockTimeHeader
        title={formatter.formatRelativeDate(date)}
        schedules={schedules}
        date={date}
      />
      {blockedTimes?.map(blockedTime => (
        <BlockedTimeRow
          key={blockedTime.id}
          isDateImplied
          blockedTime={blockedTime}
          schedule={namedSchedules.find(({ id }) => id === blockedTime.scheduleId)}
        />
      ))}
    </Stack>
  );
}
