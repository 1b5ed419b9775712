import ShieldBan from 'lucide-react-native/icons/shield-ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  EmergencyCallButton,
  Header,
  Screen,
  Stack,
  StateView,
} from '../../components/common';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { useUser } from '../../contexts/UserContext';
import type { ScreenProps } from '../../routes/types';
import { useGetMe } from '../../services/api';

export function SuspendedScreen({ navigation }: ScreenProps<'Suspended'>): ReactElement {
  const { t } = useTranslation();
  const { statusReason } = useUser();
  const query = useGetMe();
  return (
    <Screen
      header={<Header title={t('common.appName')} hasBack={false} />}
      query={query}
      footer={<EmergencyCallButton />}
    >
      <StateView
        icon={ShieldBan}
        tone="failed"
        title={t('profile.suspended.title')}
        message={t('profile.suspended.message')}
      />
      {statusReason ? (
        <Card>
          <Stack $gap={2}>
            <AppText color="textSecondary">{t('common.reason')}</AppText>
            <AppText preset="button">{statusReason}</AppText>
          </Stack>
        </Card>
      ) : null}
      <SignOutButton />
      <Button
        isCompact
        variant="dangerText"
        label={t('profile.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
