import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../styles/theme';
import { AppText, IconButton, Row } from '../common';

interface FullScreenModalProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Controls under the content. */
  footer: ReactNode;
}

/** The black frame of the camera and the photo viewer. */
export function FullScreenModal({
  title,
  onClose,
  children,
  footer,
}: FullScreenModalProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row $spread style={styles.header}>
          <AppText role="heading" preset="heading" color="onPrimary">
            {title}
          </AppText>
          <IconButton icon={X} color="onPrimary" label={t('common.close')} onPress={onClose} />
        </Row>
        <View style={styles.content}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.black },
  header: { padding: 6, paddingLeft: spacing.gutter },
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  footer: { alignItems: 'center', gap: spacing.gap, padding: spacing.gutter },
});
