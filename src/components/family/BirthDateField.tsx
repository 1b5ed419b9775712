import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { type BirthDateInput, parseBirthDate, switchCalendar } from '../../utils/birthDate';
import { DropdownField, Field, Row, SegmentedControl, TextField } from '../common';

interface BirthDateFieldProps {
  value: BirthDateInput;
  onChange(value: BirthDateInput): void;
  error?: string;
}

/** Day, month and year in either calendar. The hint repeats the date in the other one, with the age. */
export function BirthDateField({ value, onChange, error }: BirthDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { calendar, otherCalendar, listMonthNames, formatFullDate, formatAge } = useFormatter();
  const { date } = parseBirthDate(value);
  const hintCalendar = value.calendar === calendar ? otherCalendar : calendar;
  const hint = date && `${formatFullDate(date, hintCalendar)} · ${formatAge(date)}`;
  return (
    <Field label={t('profile.family.birthDate')} hint={hint} error={error}>
      <SegmentedControl
        options={[calendar, otherCalendar].map(name => ({
          value: name,
          label: t(`date.${name}.name`),
        }))}
        value={value.calendar}
        onChange={name => onChange(switchCalendar(value, name))}
      />
      <Row $gap={8} $align="flex-end">
        <View style={styles.day}>
          <TextField
            kind="integer"
            label={t('date.day')}
            value={value.day}
            onChangeText={day => onChange({ ...value, day })}
          />
        </View>
        <View style={styles.month}>
          <DropdownField
            label={t('date.month')}
            options={listMonthNames(value.calendar).map((label, index) => ({
              value: String(index + 1),
              label,
            }))}
            value={value.month}
            onChange={month => onChange({ ...value, month })}
          />
        </View>
        <View style={styles.year}>
          <TextField
            kind="integer"
            label={t('date.year')}
            value={value.year}
            onChangeText={year => onChange({ ...value, year })}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ day: { flex: 3 }, month: { flex: 7 }, year: { flex: 4 } });
