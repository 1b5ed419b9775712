import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, radii, spacing } from '../../styles/theme';

/** The teal header of a role's first tab. Its text uses the onPrimary color. */
export function GradientHeader({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.gutter }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id="header" x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.headerStart} />
              <Stop offset="1" stopColor={colors.headerEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill="url(#header)" />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.gap,
    padding: spacing.gutter,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.headerStart,
  },
});
