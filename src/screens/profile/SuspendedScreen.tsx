import ShieldBan from 'lucide-react-native/icons/shield-ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmergencyCallButton,
  Header,
  Notice,
  Screen,
  Stack,
  StateView,
} from '../../components/common';
import { DeleteAccountRow } from '../../components/profile/DeleteAccountRow';
import { MenuRows } from '../../components/profile/MenuRows';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { useUser } from '../../contexts/UserContext';
import { useGetMe } from '../../services/api';

export function SuspendedScreen(): ReactElement {
  const { t } = useTranslation();
  const { statusReason } = useUser();
  const query = useGetMe();
  return (
    <Screen
      header={<Header title={t('common.appName')} hasBack={false} />}
      query={query}
      footer={<EmergencyCallButton />}
    >
      <Card>
        <StateView
          icon={ShieldBan}
          tone="failed"
          title={t('profile.suspended.title')}
          message={t('profile.suspended.message')}
        />
        {statusReason ? (
          <Notice tone="failed" message={t('auth.application.reason', { reason: statusReason })} />
        ) : null}
      </Card>
      <Stack $gap={8}>
        <MenuRows routes={['Preferences']} />
        <DeleteAccountRow />
      </Stack>
      <SignOutButton />
    </Screen>
  );
}
