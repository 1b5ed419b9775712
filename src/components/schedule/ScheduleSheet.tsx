import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { SCHEDULE_PATHS, useStoreSchedule } from '../../hooks/useScheduleWrites';
import { useZodForm } from '../../hooks/useZodForm';
import {
  createSchedule,
  deleteSchedule,
  type Schedule,
  type ScheduleInput,
  updateSchedule,
} from '../../services/api';
import { scheduleNameSchema } from '../../utils/scheduleForms';
import { AppText, Button, ErrorNotice, FormTextField, Sheet } from '../common';

interface ScheduleSheetProps {
  /** The sheet adds a schedule without one. */
  schedule?: Schedule;
  onSaved?(schedule: Schedule): void;
  onClose(): void;
}

export function ScheduleSheet({ schedule, onSaved, onClose }: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation();
  const storeSchedule = useStoreSchedule();
  const form = useZodForm(scheduleNameSchema, { name: schedule?.name ?? '' });
  const mutation = useCreateMutation<ScheduleInput, Schedule>(
    (input, options) =>
      schedule ? updateSchedule(schedule.id, input) : createSchedule(input, options),
    {
      reconcile: ({ id }, input) => updateSchedule(id, input),
      onSuccess: saved => {
        storeSchedule(saved);
        onSaved?.(saved);
        onClose();
      },
    },
  );
  const submit = form.handleSubmit(input => mutation.mutate(input));
  return (
    <Sheet
      title={t(schedule ? 'schedule.schedules.edit' : 'schedule.schedules.add')}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
    >
      <AppText color="textSecondary">{t('schedule.schedules.explanation')}</AppText>
      <FormTextField
        control={form.control}
        name="name"
        label={t('schedule.schedules.name')}
        placeholder={t('schedule.schedules.nameExample')}
      />
      <ErrorNotice error={mutation.error} onRetry={submit} />
      <Button label={t('common.save')} isBusy={mutation.isPending} onPress={submit} />
      {schedule && !schedule.isDefault && (
        <DeleteScheduleButton schedule={schedule} onDeleted={onClose} />
      )}
    </Sheet>
  );
}

function DeleteScheduleButton({
  schedule,
  onDeleted,
}: {
  schedule: Schedule;
  onDeleted(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useAlerts();
  const invalidatePaths = useInvalidatePaths();
  const mutation = useMutation({
    mutationFn: () => deleteSchedule(schedule.id),
    onSuccess: () => invalidatePaths(SCHEDULE_PATHS).then(onDeleted),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('schedule.schedules.deleteTitle', { name: schedule.name }),
      message: t('schedule.schedules.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate();
    }
  }

  return (
    <>
      <ErrorNotice error={mutation.error} onRetry={confirmDeletion} />
      <Button
        variant="dangerText"
        icon={Trash}
        label={t('schedule.schedules.delete')}
        isBusy={mutation.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
