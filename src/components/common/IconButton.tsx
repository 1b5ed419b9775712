import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, colors, radii, sizes } from '../../styles/theme';
import { CountBadge } from './CountBadge';
import type { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress(): void;
  color?: ColorName;
  fill?: ColorName;
  badgeCount?: number;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  color = 'primary',
  fill = 'transparent',
  badgeCount = 0,
  isBusy = false,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill] }, isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <ButtonIcon size={22} color={colors[color]} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.45 },
  badge: { top: -4, right: -4 },
});
