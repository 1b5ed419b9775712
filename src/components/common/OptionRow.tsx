import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

const indicators = {
  radio: { on: CircleCheck, off: Circle },
  checkbox: { on: SquareCheck, off: Square },
};

interface OptionRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress(): void;
  role?: keyof typeof indicators;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A full-width choice in a list of options. */
export function OptionRow({
  title,
  subtitle,
  isSelected,
  onPress,
  role = 'radio',
  leading,
  trailing,
}: OptionRowProps): ReactElement {
  const Indicator = indicators[role][isSelected ? 'on' : 'off'];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      <TitleBlock title={title} subtitle={subtitle} preset="button" />
      {trailing}
      <Indicator size={22} color={isSelected ? colors.primary : colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    minHeight: sizes.control,
    padding: spacing.gap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryTint },
});
