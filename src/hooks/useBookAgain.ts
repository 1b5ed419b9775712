import { useNavigation } from '@react-navigation/native';
import type { Booking } from '../services/api';

/** Returns a function that opens providerId's booking form with an appointment's service, schedule and patient. */
export function useBookAgain(): (providerId: string, appointment: Booking) => void {
  const navigation = useNavigation();
  return (providerId, { serviceId, scheduleId, patientId }) =>
    navigation.navigate('BookAppointment', {
      providerId,
      serviceId,
      scheduleId,
      patientId: patientId ?? undefined,
    });
}
