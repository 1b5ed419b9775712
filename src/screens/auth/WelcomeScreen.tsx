import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LanguagePicker } from '../../components/auth/LanguagePicker';
import { WelcomeBanner } from '../../components/auth/WelcomeBanner';
import { AppText, Button, EmergencyCallButton, Notice, Stack } from '../../components/common';
import type { ScreenProps } from '../../routes/types';
import { useAppSelector } from '../../store';
import { colors, spacing } from '../../styles/theme';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pendingRegistration = useAppSelector(state => state.registration.pending);
  const isSessionRevoked = useAppSelector(state => state.auth.isSessionRevoked);
  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <WelcomeBanner />
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.gap }]}>
        <Stack $gap={10} style={styles.languages}>
          <AppText color="textSecondary" align="center">
            {t('auth.welcome.language')}
          </AppText>
          <LanguagePicker isCentered />
        </Stack>
        {isSessionRevoked && !pendingRegistration && (
          <Notice tone="waiting" message={t('common.errors.unauthenticated')} />
        )}
        {pendingRegistration && (
          <Notice
            icon={Mail}
            message={t('auth.code.resumeHint')}
            action={{
              label: t('auth.code.resume'),
              onPress: () => navigation.navigate('VerifyRegistration', pendingRegistration),
            }}
          />
        )}
        <Button label={t('auth.signIn.action')} onPress={() => navigation.navigate('SignIn')} />
        <Button
          variant="outline"
          label={t('auth.register.action')}
          onPress={() => navigation.navigate('Register')}
        />
        <EmergencyCallButton variant="dangerText" />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  panel: { gap: spacing.gap, paddingTop: spacing.gap, paddingHorizontal: 24 },
  languages: { marginHorizontal: -16, marginBottom: 8 },
});
