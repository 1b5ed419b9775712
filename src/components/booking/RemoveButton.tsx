import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { useRemoveBooking } from '../../services/api';
import { BOOKING_PATHS } from '../../services/realtime/invalidation';
import { Button } from '../common';

/** Removes a finished booking from the client's list, and leaves its detail. */
export function RemoveButton({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, showError, showToast } = useAlerts();
  const invalidatePaths = useInvalidatePaths();
  const { mutate, isPending } = useRemoveBooking({
    mutation: {
      onError: error => showError(error),
      onSuccess() {
        showToast(t('booking.remove.done'));
        void invalidatePaths(BOOKING_PATHS);
      },
    },
  });

  async function handlePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('booking.remove.title'),
      message: t('booking.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      // Unlike the hook's callbacks, this one is skipped when the user has already left the screen.
      mutate({ id: bookingId }, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <Button
      isCompact
      variant="dangerText"
      icon={Trash}
      label={t('booking.remove.label')}
      isBusy={isPending}
      onPress={handlePress}
    />
  );
}
