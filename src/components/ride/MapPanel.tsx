import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import { contentStyle } from '../common';

interface MapPanelProps {
  children: ReactNode;
  /** Actions that stay in view while the content scrolls. */
  footer?: ReactNode;
}

/** The white panel that overlaps the bottom of a VehicleMap. */
export function MapPanel({ children, footer }: MapPanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      <ScrollView tabIndex={0} contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...shadows.floating,
    flexShrink: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: 8,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
