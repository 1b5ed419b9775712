import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../styles/theme';
import { AppText } from './AppText';
import type { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** `button` is for a chip that opens a sheet. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: Icon;
  trailingIcon?: Icon;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon: LeadingIcon,
  trailingIcon: TrailingIcon,
}: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {LeadingIcon && <LeadingIcon size={16} color={colors[color]} />}
      <AppText preset="label" color={color}>
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={16} color={colors[color]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryTint },
});
