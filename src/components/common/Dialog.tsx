import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import type { Confirmation } from '../../contexts/AlertContext';
import { colors, radii } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './layout';

/** A longer title, such as one with a drug's full name, would push the buttons off a small screen. */
const MAX_LARGE_TITLE_LENGTH = 60;

interface DialogProps extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

/** Screens open it through useAlerts().confirm. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <Stack $align="center" $gap={8}>
            <IconTile
              size={56}
              icon={isDestructive ? TriangleAlert : CircleHelp}
              tone={isDestructive ? 'failed' : 'primary'}
            />
            <AppText
              role="heading"
              preset={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
              align="center"
            >
              {title}
            </AppText>
            {message ? (
              <AppText color="textSecondary" align="center">
                {message}
              </AppText>
            ) : null}
          </Stack>
          <Stack $gap={8}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="text"
              onPress={() => onAnswer(false)}
            />
          </Stack>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  centered: { flexGrow: 1, justifyContent: 'center', padding: 24 },
  dialog: {
    gap: 20,
    padding: 20,
    paddingBottom: 12,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
});
