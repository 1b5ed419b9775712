import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { colors, radii, sizes } from '../../styles/theme';
import { AppText, Touchable } from '../common';

interface SlotChipProps {
  slotStart: string;
  /** Makes the chip a radio option under its day period's heading. Omit it for a chip that opens the booking form. */
  isSelected?: boolean;
  onPress(): void;
}

/** A slot's start time. The chips of a Row share its width equally. */
export function SlotChip({ slotStart, isSelected, onPress }: SlotChipProps): ReactElement {
  const formatter = useFormatter();
  const color = isSelected ? 'onPrimary' : 'primary';
  const time = formatter.format24HourTime(slotStart);
  const isOption = isSelected !== undefined;
  const isEthiopian = formatter.clock === 'ethiopian';
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-label={formatter.formatTime(slotStart)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isEthiopian && styles.multiline, isSelected && styles.selected]}
    >
      {isEthiopian ? (
        <>
          <AppText preset={isOption ? 'heading' : 'tag'} color={color} align="center">
            {isOption
              ? formatter.formatEthiopianHour(slotStart)
              : formatter.formatEthiopianTime(slotStart)}
          </AppText>
          <AppText preset="caption" color={isSelected ? 'onPrimary' : 'textSecondary'}>
            ({time})
          </AppText>
        </>
      ) : (
        <AppText preset="label" weight="Bold" color={color}>
          {time}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: 3,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  multiline: { borderRadius: radii.control },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
