import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useServices } from '../../contexts/RuntimeContext';
import { type Formatter, useFormatter } from '../../hooks/useFormatter';
import type { DateTimePickerProps } from '../../services/platform/types';
import { getToday, toInstant } from '../../utils/calendar';
import type { PairableFieldProps } from './Field';
import { PickerField } from './PickerField';

const DEFAULT_TIME = '09:00';

interface DateTimeFieldProps
  extends PairableFieldProps, Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | undefined;
  onChange(value: string): void;
}

/** The system picker knows only the Gregorian calendar and clock, so the field shows both readings, the user's first. */
function describeValue(
  formatter: Formatter,
  mode: DateTimePickerProps['mode'],
  value: string,
): { valueText: string; note: string } {
  if (mode === 'date') {
    return {
      valueText: formatter.formatFullDate(value),
      note: formatter.formatFullDate(value, formatter.otherCalendar),
    };
  }
  const ethiopianTime = formatter.formatEthiopianTime(toInstant(getToday(), value));
  return formatter.clock === 'ethiopian'
    ? { valueText: ethiopianTime, note: `(${value})` }
    : { valueText: value, note: ethiopianTime };
}

export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...field
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const defaultValue = mode === 'date' ? (minimumDate ?? getToday()) : DEFAULT_TIME;
  return (
    <>
      <PickerField
        {...field}
        {...(value ? describeValue(formatter, mode, value) : {})}
        icon={mode === 'date' ? CalendarDays : Clock}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePicker
        isOpen={isOpen}
        mode={mode}
        value={value || defaultValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onCancel={() => setIsOpen(false)}
        onConfirm={confirmedValue => {
          setIsOpen(false);
          onChange(confirmedValue);
        }}
      />
    </>
  );
}
