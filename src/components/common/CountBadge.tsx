import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors } from '../../styles/theme';
import { AppText } from './AppText';
import { PopIn } from './motion';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** The badge's absolute position in its parent. */
  style: StyleProp<ViewStyle>;
}

/** A number over an icon. Renders nothing for 0. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <PopIn key={count} style={[styles.badge, style]}>
      <AppText preset="tag" color="onPrimary" maxFontSizeMultiplier={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.danger,
  },
});
