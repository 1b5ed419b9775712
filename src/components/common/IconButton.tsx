import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii, sizes } from '../../styles/theme';
import { AppText } from './AppText';
import type { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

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
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText preset="tag" color="onPrimary" maxFontSizeMultiplier={1}>
            {Math.min(badgeCount, MAX_BADGE_COUNT)}
          </AppText>
        </View>
      )}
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
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.danger,
  },
});
