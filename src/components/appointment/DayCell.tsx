import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { colors, radii } from '../../styles/theme';
import { toDateParts } from '../../utils/calendar';
import { AppText, Touchable } from '../common';

const MONTH_ABBREVIATION_LENGTH = 3;

interface DayCellProps {
  date: string;
  width: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(date: string): void;
}

/** One date of a DayStrip, in the user's calendar with the other one underneath. */
export const DayCell = memo(function DayCellContent({
  date,
  width,
  isSelected,
  isDisabled,
  onSelect,
}: DayCellProps): ReactElement {
  const formatter = useFormatter();
  const otherDate = toDateParts(date, formatter.otherCalendar);
  const otherMonthName = formatter.listMonthNames(formatter.otherCalendar)[otherDate.month - 1];
  const unselectedColor = isDisabled ? 'controlOff' : 'text';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <Touchable
      role="radio"
      aria-label={formatter.formatDate(date)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.cell, { width }, isDisabled && styles.disabled, isSelected && styles.selected]}
    >
      <AppText preset="caption" color={color} numberOfLines={1}>
        {formatter.formatWeekday(date)}
      </AppText>
      <AppText preset="title" color={color}>
        {toDateParts(date, formatter.calendar).day}
      </AppText>
      <AppText preset="caption" color={color} numberOfLines={1}>
        {otherMonthName.slice(0, MONTH_ABBREVIATION_LENGTH)} {otherDate.day}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  disabled: { borderStyle: 'dashed', backgroundColor: colors.background },
  selected: { borderStyle: 'solid', borderColor: colors.primary, backgroundColor: colors.primary },
});
