import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, shadows, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Stack } from './layout';

const iconByTone = { success: CircleCheck, info: Bell, error: CircleAlert };

export interface ToastProps {
  message: string;
  tone: keyof typeof iconByTone;
}

/** Screens show it through useAlerts().showToast. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isError = tone === 'error';
  const ToastIcon = iconByTone[tone];
  useAnnouncement(message);
  return (
    <View
      accessible
      role="alert"
      style={[styles.toast, isError && styles.error, { top: insets.top + 6 }]}
    >
      <ToastIcon size={20} color={colors.onPrimary} />
      <Stack $fill>
        <AppText preset="label" color="onPrimary">
          {message}
        </AppText>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  error: { backgroundColor: colors.danger },
});
