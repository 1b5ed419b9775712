import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useAlerts } from '../../contexts/AlertContext';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { SCHEDULE_PATHS } from '../../hooks/useScheduleWrites';
import { useZodForm } from '../../hooks/useZodForm';
import { createBlockedTime, deleteBlockedTime, type Schedule } from '../../services/api';
import { getToday } from '../../utils/calendar';
import { blockedTimeSchema } from '../../utils/scheduleForms';
import { DateTimeField, FormSheet, FormTextField, Row, SwitchRow } from '../common';
import { ConflictSheet } from './ConflictSheet';
import { ScheduleField } from './ScheduleField';

type BlockedTimeForm = UseFormReturn<
  z.input<typeof blockedTimeSchema>,
  unknown,
  z.output<typeof blockedTimeSchema>
>;

const DIRTY = { shouldDirty: true };

interface BlockTimeSheetProps {
  /** The user chooses among several. */
  schedules: Schedule[];
  initialDate: string;
  onClose(): void;
}

/** Blocks a time range, and then lists the appointments inside it, if there are any. */
export function BlockTimeSheet({
  schedules,
  initialDate,
  onClose,
}: BlockTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useAlerts();
  const invalidatePaths = useInvalidatePaths();
  const form = useZodForm(blockedTimeSchema, {
    scheduleId: schedules[0].id,
    isAllDay: true,
    startDate: initialDate,
    startTime: '12:00',
    endDate: initialDate,
    endTime: '14:00',
    reason: '',
  });
  const mutation = useCreateMutation(createBlockedTime, {
    // A blocked time has no update route.
    async reconcile({ blockedTime }, input, options) {
      await deleteBlockedTime(blockedTime.id);
      return createBlockedTime(input, options);
    },
    onSuccess: async ({ conflicts }) => {
      await invalidatePaths(SCHEDULE_PATHS);
      showToast(t('common.saved'));
      if (conflicts.length === 0) {
        onClose();
      }
    },
  });
  const submit = form.handleSubmit(input => mutation.mutate(input));

  if (mutation.isSuccess) {
    return <ConflictSheet conflicts={mutation.data.conflicts} onClose={onClose} />;
  }
  return (
    <FormSheet
      mutation={mutation}
      onSubmit={submit}
      submitLabel={t('schedule.blocks.submit')}
      title={t('schedule.blocks.add')}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
    >
      {schedules.length > 1 && (
        <ScheduleField
          schedules={schedules}
          value={form.watch('scheduleId')}
          onChange={scheduleId => form.setValue('scheduleId', scheduleId)}
        />
      )}
      <RangeFields form={form} />
      <FormTextField
        isOptional
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={t('schedule.blocks.reasonHint')}
      />
    </FormSheet>
  );
}

function RangeFields({ form }: { form: BlockedTimeForm }): ReactElement {
  const { t } = useTranslation();
  const values = form.watch();

  function setDate(name: 'startDate' | 'endDate', date: string): void {
    form.setValue(name, date, DIRTY);
    if (date > values.endDate) {
      form.setValue('endDate', date, DIRTY);
    }
  }

  return (
    <>
      <SwitchRow
        title={t('schedule.blocks.allDay')}
        isOn={values.isAllDay}
        onChange={isAllDay => form.setValue('isAllDay', isAllDay)}
      />
      {(['start', 'end'] as const).map(bound => (
        <Row key={bound} $gap={8} $align="stretch">
          <DateTimeField
            isPaired
            mode="date"
            label={t(`schedule.blocks.${bound}Date`)}
            value={values[`${bound}Date`]}
            minimumDate={bound === 'start' ? getToday() : values.startDate}
            onChange={date => setDate(`${bound}Date`, date)}
          />
          {!values.isAllDay && (
            <DateTimeField
              isPaired
              mode="time"
              label={t(`schedule.blocks.${bound}Time`)}
              value={values[`${bound}Time`]}
              onChange={time => form.setValue(`${bound}Time`, time, DIRTY)}
            />
          )}
        </Row>
      ))}
    </>
  );
}
