import { useMutation, useQueryClient } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CarFront from 'lucide-react-native/icons/car-front';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardSkeleton,
  ErrorNotice,
  Header,
  QueryContent,
  Screen,
  StateView,
} from '../../components/common';
import { ProviderPickerSheet } from '../../components/driver/ProviderPickerSheet';
import { useAlerts } from '../../contexts/AlertContext';
import {
  getGetMyDriverQueryKey,
  leaveFleet,
  requestFleetLink,
  useGetMyDriver,
} from '../../services/api';

const illustrationByStatus = {
  none: { icon: CarFront, tone: 'primary' },
  requested: { icon: Hourglass, tone: 'waiting' },
  confirmed: { icon: BadgeCheck, tone: 'done' },
} as const;

export function FleetLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useAlerts();
  const queryClient = useQueryClient();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useGetMyDriver();
  const linkChange = useMutation({
    mutationFn: (providerId: string | null) =>
      providerId ? requestFleetLink({ providerId }) : leaveFleet(),
    onSuccess: driver => queryClient.setQueryData(getGetMyDriverQueryKey(), driver),
  });
  const link = query.data?.fleetLink;
  const status = link?.status ?? 'none';
  const name = link?.providerName ?? '';
  const actionLabel = t(`driver.link.${status}.action`);

  async function confirmLeaveFleet(): Promise<void> {
    const text = {
      title: t('driver.link.leaveTitle', { name }),
      message: t('driver.link.leaveMessage'),
    };
    if (await confirm({ ...text, confirmLabel: actionLabel, isDestructive: true })) {
      linkChange.mutate(null);
    }
  }

  const footer = query.data && (
    <>
      <ErrorNotice
        error={linkChange.error}
        onRetry={() => linkChange.mutate(linkChange.variables ?? null)}
      />
      <Button
        variant={link ? 'dangerOutline' : 'primary'}
        label={actionLabel}
        isBusy={linkChange.isPending}
        onPress={link ? confirmLeaveFleet : () => setIsPickerOpen(true)}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('profile.menu.FleetLink')} />} query={query} footer={footer}>
      <QueryContent query={query} skeleton={<CardSkeleton cardCount={1} />}>
        {() => (
          <StateView
            {...illustrationByStatus[status]}
            title={t(`driver.link.${status}.title`, { name })}
            message={t(`driver.link.${status}.message`)}
          />
        )}
      </QueryContent>
      {isPickerOpen && (
        <ProviderPickerSheet
          onSelect={provider => linkChange.mutate(provider.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
