import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useUser } from '../../contexts/UserContext';
import { savePresence } from '../../services/api';
import { Button } from '../common';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useAlerts();
  const { signOut } = useRuntime();
  const { driver } = useUser();
  const mutation = useMutation({
    async mutationFn() {
      if (driver?.status === 'verified') {
        // Without a network, the server stops offering jobs once the last position is too old.
        await savePresence({ isOnline: false }).catch(() => undefined);
      }
      await signOut();
    },
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profile.signOut.title'),
      message: t('profile.signOut.message'),
      confirmLabel: t('profile.signOut.action'),
    });
    if (isConfirmed) {
      mutation.mutate();
    }
  }

  return (
    <Button
      variant="outline"
      icon={LogOut}
      label={t('profile.signOut.action')}
      isBusy={mutation.isPending}
      onPress={confirmSignOut}
    />
  );
}
