import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  saveHoursBodyHoursItemSlotMinutesMax as maxMinutes,
  saveHoursBodyHoursItemSlotMinutesMin as minMinutes,
} from '../../services/api/generated/validation';
import { SegmentedControl, Stack, TextField } from '../common';

const commonLengths = ['15', '20', '30', '45', '60'].map(value => ({ value, label: value }));

interface SlotLengthFieldProps {
  value: string;
  error?: string;
  onChange(minutes: string): void;
}

export function SlotLengthField({ value, error, onChange }: SlotLengthFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack $gap={8}>
      <TextField
        kind="integer"
        label={t('schedule.slotLength.label')}
        hint={t('schedule.slotLength.hint', { minMinutes, maxMinutes })}
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <SegmentedControl options={commonLengths} value={value} onChange={onChange} />
    </Stack>
  );
}
