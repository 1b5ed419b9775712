import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getToday, toInstant, toLocalMoment } from '../../utils/calendar';
import {
  endsNextDay,
  formatInterval,
  type Interval,
  isAllDay,
  MIDNIGHT,
} from '../../utils/schedules';
import { Button, DateTimeField, Divider, Notice, Row, SegmentedControl, Stack } from '../common';

const MAX_INTERVAL_COUNT = 10;
const BREAK_HOURS = 1;
const ADDED_INTERVAL_HOURS = 3;

const DAY_MODES = ['open', 'allDay', 'closed'] as const;

type DayMode = (typeof DAY_MODES)[number];

export const intervalsByMode: Record<DayMode, Interval[]> = {
  open: [{ opens: '08:30', closes: '17:30' }],
  allDay: [{ opens: MIDNIGHT, closes: MIDNIGHT }],
  closed: [],
};

function getDayMode(intervals: Interval[]): DayMode {
  if (intervals.length === 0) {
    return 'closed';
  }
  return intervals.length === 1 && isAllDay(intervals[0]) ? 'allDay' : 'open';
}

function createIntervalAfter({ closes }: Interval): Interval {
  const addHours = (hourCount: number): string =>
    toLocalMoment(toInstant(getToday(), closes)).add(hourCount, 'hours').format('HH:mm');
  return { opens: addHours(BREAK_HOURS), closes: addHours(BREAK_HOURS + ADDED_INTERVAL_HOURS) };
}

interface IntervalsFieldProps {
  value: Interval[];
  onChange(intervals: Interval[]): void;
}

/** One day's hours: open in one or more intervals, open 24 hours, or closed. */
export function IntervalsField({ value, onChange }: IntervalsFieldProps): ReactElement {
  const { t } = useTranslation();
  const mode = getDayMode(value);
  const [lastOpenIntervals, setLastOpenIntervals] = useState(intervalsByMode.open);

  function changeMode(newMode: DayMode): void {
    const openIntervals = mode === 'open' ? value : lastOpenIntervals;
    setLastOpenIntervals(openIntervals);
    onChange(newMode === 'open' ? openIntervals : intervalsByMode[newMode]);
  }

  return (
    <>
      <SegmentedControl
        options={DAY_MODES.map(option => ({ value: option, label: t(`schedule.hours.${option}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'open' &&
        value.map((interval, index) => (
          <IntervalFields
            key={index}
            interval={interval}
            onChange={changed =>
              onChange(value.map(entry => (entry === interval ? changed : entry)))
            }
            onRemove={
              value.length > 1
                ? () => onChange(value.filter(entry => entry !== interval))
                : undefined
            }
          />
        ))}
      {mode === 'open' && value.length < MAX_INTERVAL_COUNT && (
        <Button
          isCompact
          variant="text"
          icon={Plus}
          label={t('schedule.hours.addInterval')}
          onPress={() => onChange([...value, createIntervalAfter(value[value.length - 1])])}
        />
      )}
    </>
  );
}

interface IntervalFieldsProps {
  interval: Interval;
  onChange(interval: Interval): void;
  onRemove?(): void;
}

function IntervalFields({ interval, onChange, onRemove }: IntervalFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack $gap={4}>
      <Row $gap={8} $align="stretch">
        {(['opens', 'closes'] as const).map(bound => (
          <DateTimeField
            key={bound}
            isPaired
            mode="time"
            label={t(`schedule.hours.${bound}`)}
            value={interval[bound]}
            onChange={time => onChange({ ...interval, [bound]: time })}
          />
        ))}
      </Row>
      {endsNextDay(interval) && <Notice tone="waiting" message={t('schedule.hours.overnight')} />}
      {onRemove && (
        <>
          <Button
            isCompact
            variant="dangerText"
            icon={Trash}
            label={t('common.remove')}
            accessibilityHint={formatInterval(interval)}
            onPress={onRemove}
          />
          <Divider />
        </>
      )}
    </Stack>
  );
}
