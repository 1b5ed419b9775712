import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps): ReactElement {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    gap: spacing.gap,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
