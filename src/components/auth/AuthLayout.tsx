import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../styles/theme';
import { AppText, BackButton, Card, Logo, OfflineBanner, Row, Stack } from '../common';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** Replaces going back, as a stepper does. */
  onBack?(): void;
  children: ReactNode;
  /** A secondary action under the panel. */
  footer?: ReactNode;
}

/** The frame of sign-in and registration: a mint background, a title and a white panel. */
export function AuthLayout({
  title,
  subtitle,
  onBack,
  children,
  footer,
}: AuthLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row $spread style={styles.topBar}>
        <BackButton onPress={onBack} />
        <Logo size={32} />
      </Row>
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <Stack $gap={0} style={styles.heading}>
          <AppText role="heading" preset="display" color="primaryDark">
            {title}
          </AppText>
          <AppText color="textSecondary">{subtitle}</AppText>
        </Stack>
        <Card style={styles.panel}>{children}</Card>
        {footer}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primaryTint },
  topBar: { minHeight: 52, paddingLeft: 6, paddingRight: spacing.gutter },
  content: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  heading: { paddingHorizontal: 4 },
  panel: { paddingVertical: 20, borderRadius: radii.sheet },
});
