import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentStepper } from '../../components/appointment/AppointmentStepper';
import { CardSkeleton, Header, QueryContent, Screen, StateView } from '../../components/common';
import { useCallPhone } from '../../hooks/useCallPhone';
import { usePresetService } from '../../hooks/usePresetService';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import type { ScreenProps } from '../../routes/types';
import { useGetProvider } from '../../services/api';
import { isBookable } from '../../utils/appointmentDraft';

const skeleton = <CardSkeleton cardCount={4} bodyHeight={0} />;

export function BookAppointmentScreen({ route }: ScreenProps<'BookAppointment'>): ReactElement {
  const { t } = useTranslation();
  const replaceScreen = useReplaceScreen();
  const { providerId, serviceId, ...preset } = route.params;
  const query = useGetProvider(providerId);
  const { service, isLoading: isServiceLoading } = usePresetService(query.data, serviceId);

  if (query.data && isBookable(query.data) && !isServiceLoading) {
    return (
      <AppointmentStepper
        provider={query.data}
        preset={{ ...preset, service }}
        onBooked={booking => replaceScreen('BookingSuccess', { bookingId: booking.id })}
      />
    );
  }
  return (
    <Screen header={<Header title={t('appointment.title')} />} query={query}>
      <QueryContent query={query} skeleton={skeleton}>
        {provider => (isServiceLoading ? skeleton : <NotBookable phone={provider.phone} />)}
      </QueryContent>
    </Screen>
  );
}

function NotBookable({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  return (
    <StateView
      icon={CalendarX}
      title={t('appointment.notBookable.title')}
      message={t('appointment.notBookable.message')}
      action={{ label: t('common.call'), onPress: () => callPhone(phone) }}
    />
  );
}
