import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetContext } from '../../contexts/SheetContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useConfirmDiscard } from '../../hooks/useDiscardConfirmation';
import { colors, radii, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './layout';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Makes closing ask first. */
  hasUnsavedChanges?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet …/>}`.
 * Its children render at the app's root, so they cannot read a screen's own contexts or route.
 */
export function Sheet({
  title,
  onClose,
  children,
  hasUnsavedChanges = false,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const registerSheet = useContext(SheetContext);
  const modal = useRef<BottomSheetModal>(null);

  // The library remounts its handle and backdrop when their components change, so they read a ref.
  // The ref is null after unmounting, when the library still reports the end of its closing animation.
  const closeHandler = useRef<(() => Promise<void>) | null>(null);
  useLayoutEffect(() => {
    closeHandler.current = async () => {
      if (!hasUnsavedChanges || (await confirmDiscard())) {
        onClose();
      }
    };
    return () => {
      closeHandler.current = null;
    };
  });
  const requestClose = useCallback(() => closeHandler.current?.(), []);

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
  }, []);
  useEffect(() => registerSheet?.(), [registerSheet]);
  useAndroidBack(true, requestClose);

  const renderTitleBar = useCallback(
    () => <TitleBar title={title} onClose={requestClose} />,
    [title, requestClose],
  );
  const renderBackdrop = useCallback(
    ({ style }: BottomSheetBackdropProps) => (
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={requestClose}
        style={[style, styles.backdrop]}
      />
    ),
    [requestClose],
  );
  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.gutter}
      enablePanDownToClose={!hasUnsavedChanges}
      enableOverDrag={false}
      backgroundComponent={null}
      handleComponent={renderTitleBar}
      backdropComponent={renderBackdrop}
      onDismiss={requestClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" style={styles.scrollView}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function TitleBar({ title, onClose }: { title: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.titleBar}>
      <View style={styles.handle} />
      <Row $spread>
        <AppText role="heading" preset="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} color="text" label={t('common.close')} onPress={onClose} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  titleBar: {
    paddingTop: 8,
    paddingBottom: 2,
    paddingLeft: spacing.gutter,
    paddingRight: 6,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.primaryTint,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: colors.controlOff,
  },
  title: { paddingVertical: 6 },
  scrollView: { backgroundColor: colors.background },
  content: { gap: spacing.gap, padding: spacing.gutter },
});
