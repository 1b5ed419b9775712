import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useHoursMutation } from '../../hooks/useScheduleWrites';
import { useZodForm } from '../../hooks/useZodForm';
import {
  type BookingConflict,
  hasErrorCode,
  type OpeningHours,
  type Schedule,
} from '../../services/api';
import { dayHoursSchema } from '../../utils/scheduleForms';
import { listDayIntervals, replaceDayHours } from '../../utils/schedules';
import { Button, ErrorNotice, Notice, Sheet } from '../common';
import { intervalsByMode, IntervalsField } from './IntervalsField';
import { SlotLengthField } from './SlotLengthField';
import { WeekdaysField } from './WeekdaysField';

const DEFAULT_SLOT_MINUTES = 30;

interface DayHoursSheetProps {
  schedule: Schedule;
  weekday: number;
  hasSlots: boolean;
  onSaved(conflicts: BookingConflict[]): void;
  onClose(): void;
}

/** Edits one weekday's hours and copies them to others. A schedule's first hours also set its slot length. */
export function DayHoursSheet({
  schedule,
  weekday,
  hasSlots,
  onSaved,
  onClose,
}: DayHoursSheetProps): ReactElement {
  const { t } = useTranslation();
  const isFirstEntry = schedule.hours.length === 0;
  const { control, formState, handleSubmit } = useZodForm(dayHoursSchema, {
    intervals: isFirstEntry ? intervalsByMode.open : listDayIntervals(schedule.hours, weekday),
    weekdays: [weekday],
    slotMinutes: String(isFirstEntry ? DEFAULT_SLOT_MINUTES : schedule.hours[0].slotMinutes),
  });
  const intervals = useController({ control, name: 'intervals' }).field;
  const weekdays = useController({ control, name: 'weekdays' }).field;
  const slotMinutes = useController({ control, name: 'slotMinutes' }).field;
  const mutation = useHoursMutation(schedule.id, onSaved);
  const submit = handleSubmit(values => mutation.mutate(replaceDayHours(schedule.hours, values)));
  return (
    <Sheet
      title={t('date.weekdays', { returnObjects: true })[weekday]}
      onClose={onClose}
      hasUnsavedChanges={formState.isDirty}
    >
      <IntervalsField value={intervals.value} onChange={intervals.onChange} />
      <WeekdaysField
        editedWeekday={weekday}
        value={weekdays.value}
        error={formState.errors.weekdays?.message}
        onChange={weekdays.onChange}
      />
      {hasSlots && isFirstEntry && (
        <SlotLengthField
          value={slotMinutes.value}
          error={formState.errors.slotMinutes?.message}
          onChange={slotMinutes.onChange}
        />
      )}
      {mutation.isError && (
        <HoursError error={mutation.error} submittedHours={mutation.variables} onRetry={submit} />
      )}
      <Button label={t('schedule.hours.save')} isBusy={mutation.isPending} onPress={submit} />
    </Sheet>
  );
}

function HoursError({
  error,
  submittedHours,
  onRetry,
}: {
  error: unknown;
  submittedHours: OpeningHours[];
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  if (!hasErrorCode(error, 'hours_overlap')) {
    return <ErrorNotice error={error} onRetry={onRetry} />;
  }
  const [first, second] = [error.details.firstIndex, error.details.secondIndex].map(index => {
    const { weekday, opens, closes } = submittedHours[Number(index)];
    return `${t('date.weekdays', { returnObjects: true })[weekday]} ${opens}–${closes}`;
  });
  return <Notice tone="failed" message={t('schedule.hours.overlap', { first, second })} />;
}
