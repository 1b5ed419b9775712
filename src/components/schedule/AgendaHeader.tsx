import type { ReactElement } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import type { Schedule } from '../../services/api';
import { addDays, getToday } from '../../utils/calendar';
import { BOOKABLE_DAY_COUNT } from '../../utils/slots';
import { DayStrip } from '../appointment/DayStrip';
import { Stack } from '../common';
import { BlockTimeHeader } from './BlockTimeHeader';

const PAST_DAY_COUNT = 365;

interface AgendaHeaderProps {
  schedules: Schedule[];
  date: string;
  onDateChange(date: string): void;
}

/** The day strip, and the day's title with its Block time action. */
export function AgendaHeader({ schedules, date, onDateChange }: AgendaHeaderProps): ReactElement {
  const formatter = useFormatter();
  const today = getToday();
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
    </Stack>
  );
}
