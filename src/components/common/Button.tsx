import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../styles/theme';
import { AppText } from './AppText';
import type { Icon } from './Icon';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: 'primary', border: 'primary', text: 'onPrimary' },
  outline: { fill: 'surface', border: 'primary', text: 'primary' },
  text: { fill: 'transparent', border: 'transparent', text: 'primary' },
  danger: { fill: 'danger', border: 'danger', text: 'onPrimary' },
  dangerOutline: { fill: 'surface', border: 'danger', text: 'danger' },
  dangerText: { fill: 'transparent', border: 'transparent', text: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  /** Tells a screen reader which row of a list the button belongs to. */
  accessibilityHint?: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: Icon;
  /** 44 high instead of 50, for cards. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** The button's share of a Row. */
  flex?: number;
}

export function Button({
  label,
  accessibilityHint,
  onPress,
  variant = 'primary',
  icon: LeadingIcon,
  isCompact,
  isBusy = false,
  isDisabled = false,
  flex,
}: ButtonProps): ReactElement {
  const { fill, border, text } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={accessibilityHint}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { flex, backgroundColor: colors[fill], borderColor: colors[border] },
        flex !== undefined && styles.inRow,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isBusy && LeadingIcon && <LeadingIcon size={18} color={colors[text]} />}
      <AppText preset={isCompact ? 'label' : 'button'} color={text} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  inRow: { alignSelf: 'stretch' },
  compact: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.45 },
});
