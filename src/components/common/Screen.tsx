import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { colors, spacing } from '../../styles/theme';
import { useIsTabScreen } from './Header';
import { OfflineBanner, useHasOfflineBanner } from './OfflineBanner';
import type { QueryState } from './QueryContent';

/** The gutter and gaps of a screen's scrolling content. */
export const contentStyle: ViewStyle = { flexGrow: 1, gap: spacing.gap, padding: spacing.gutter };

interface ScreenProps {
  /** An opaque view, such as a Header, HeaderSurface or GradientHeader. */
  header: ReactNode;
  children: ReactNode;
  /** Actions pinned at the bottom. */
  footer?: ReactNode;
  /** The screen's main query, for pull to refresh and the offline banner. */
  query?: QueryState;
  /** Pass false when the child is a list or a map. */
  isScrollable?: boolean;
}

/** The frame of a screen. App keeps it above the keyboard. */
export function Screen({
  header,
  children,
  footer,
  query,
  isScrollable = true,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(query?.refetch);
  const hasBanner = useHasOfflineBanner(query);
  return (
    <View style={[styles.screen, !footer && { paddingBottom: bottomInset }]}>
      <View style={hasBanner && styles.headerOverBanner}>{header}</View>
      <OfflineBanner query={query} />
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={contentStyle}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.gap }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  // Continues the banner behind a GradientHeader's rounded corners.
  headerOverBanner: { backgroundColor: colors.text },
  body: { flex: 1 },
  footer: {
    gap: 8,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
