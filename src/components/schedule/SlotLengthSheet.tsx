import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useHoursMutation } from '../../hooks/useScheduleWrites';
import { useZodForm } from '../../hooks/useZodForm';
import type { Schedule } from '../../services/api';
import { slotLengthSchema } from '../../utils/scheduleForms';
import { AppText, FormSheet } from '../common';
import { SlotLengthField } from './SlotLengthField';

/** Sets one slot length on every interval of a schedule that has hours. */
export function SlotLengthSheet({
  schedule,
  onClose,
}: {
  schedule: Schedule;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(slotLengthSchema, { slotMinutes: String(schedule.hours[0].slotMinutes) });
  const { field, fieldState } = useController({ control: form.control, name: 'slotMinutes' });
  const mutation = useHoursMutation(schedule.id, onClose);
  const submit = form.handleSubmit(({ slotMinutes }) =>
    mutation.mutate(schedule.hours.map(entry => ({ ...entry, slotMinutes }))),
  );
  return (
    <FormSheet
      mutation={mutation}
      onSubmit={submit}
      title={t('schedule.slotLength.title')}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
    >
      <AppText color="textSecondary">{t('schedule.slotLength.keepsBookings')}</AppText>
      <SlotLengthField
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}
