import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ColorName, colors, sizes } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

export function BackButton({
  onPress,
  fill,
}: {
  onPress?(): void;
  fill?: ColorName;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      color="text"
      fill={fill}
      label={t('common.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

/** The white area under the status bar, for a header that has no centred title. */
export function HeaderSurface({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.surface, { paddingTop: insets.top }]}>{children}</View>;
}

interface HeaderProps {
  title: string;
  /** Replaces going back, as a stepper does. */
  onBack?(): void;
  /** True by default outside the tabs. */
  hasBack?: boolean;
  /** An IconButton on the right. */
  action?: ReactNode;
  /** Tabs, a stepper or a search field under the title. */
  children?: ReactNode;
}

export function Header({ title, onBack, hasBack, action, children }: HeaderProps): ReactElement {
  const isTabScreen = useIsTabScreen();
  return (
    <HeaderSurface>
      <View style={styles.titleRow}>
        <View style={styles.side}>
          {(hasBack ?? !isTabScreen) && <BackButton onPress={onBack} />}
        </View>
        <AppText
          role="heading"
          preset="title"
          align="center"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.side}>{action}</View>
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  surface: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 6 },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  title: { flex: 1 },
});
