import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RescheduleForm } from '../../components/appointment/RescheduleForm';
import { CardSkeleton, ErrorState, Header, Screen } from '../../components/common';
import { useAlerts } from '../../contexts/AlertContext';
import { useBooking } from '../../hooks/useBooking';
import type { ScreenProps } from '../../routes/types';

export function RescheduleScreen({ route, navigation }: ScreenProps<'Reschedule'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useAlerts();
  const { bookingId, slotStart } = route.params;
  const query = useBooking(bookingId);

  if (!query.data?.provider) {
    return (
      <Screen header={<Header title={t('appointment.reschedule.title')} />} query={query}>
        {query.isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <CardSkeleton />
        )}
      </Screen>
    );
  }
  return (
    // Another alert can change the params while this screen is open.
    <RescheduleForm
      key={`${bookingId} ${slotStart}`}
      booking={query.data}
      provider={query.data.provider}
      offeredSlotStart={slotStart}
      onRescheduled={() => {
        showToast(t('appointment.reschedule.done'));
        navigation.popTo('BookingDetail', { bookingId });
      }}
    />
  );
}
