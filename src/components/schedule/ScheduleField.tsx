import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schedule } from '../../services/api';
import { getScheduleName } from '../../utils/schedules';
import { OptionSheet, PickerField } from '../common';

export interface ScheduleFieldHandle {
  open(): void;
}

interface ScheduleFieldProps {
  ref?: Ref<ScheduleFieldHandle>;
  schedules: Schedule[];
  value: string | undefined;
  onChange(scheduleId: string): void;
}

export function ScheduleField({
  ref,
  schedules,
  value,
  onChange,
}: ScheduleFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useImperativeHandle(ref, () => ({ open: () => setIsSheetOpen(true) }));
  const label = t('schedule.schedules.label');
  const options = schedules.map(schedule => ({
    value: schedule.id,
    label: getScheduleName(schedule),
    description: schedule.instantConfirmation
      ? t('search.provider.instantConfirmation')
      : undefined,
  }));
  return (
    <>
      <PickerField
        label={label}
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
