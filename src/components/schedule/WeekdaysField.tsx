import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WEEKDAYS } from '../../utils/schedules';
import { Chip, Field, Row } from '../common';

interface WeekdaysFieldProps {
  /** The only selected day once "Copy to all days" is turned off. */
  editedWeekday: number;
  value: number[];
  error?: string;
  onChange(weekdays: number[]): void;
}

export function WeekdaysField({
  editedWeekday,
  value,
  error,
  onChange,
}: WeekdaysFieldProps): ReactElement {
  const { t } = useTranslation();
  const weekdayNames = t('date.shortWeekdays', { returnObjects: true });
  const hasAllDays = value.length === WEEKDAYS.length;
  const toggleWeekday = (weekday: number): void =>
    onChange(
      value.includes(weekday) ? value.filter(entry => entry !== weekday) : [...value, weekday],
    );
  return (
    <Field label={t('schedule.hours.applyTo')} error={error}>
      <Row $wrap $gap={8}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            label={weekdayNames[weekday]}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
        <Chip
          icon={Copy}
          label={t('schedule.hours.copyToAll')}
          isSelected={hasAllDays}
          onPress={() => onChange(hasAllDays ? [editedWeekday] : WEEKDAYS)}
        />
      </Row>
    </Field>
  );
}
