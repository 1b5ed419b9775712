import { BookAppointmentScreen } from '../../screens/appointment/BookAppointmentScreen';
import { RescheduleScreen } from '../../screens/appointment/RescheduleScreen';
import type { ScreenGroup } from '../types';

export type AppointmentParams = {
  BookAppointment: {
    providerId: string;
    serviceId?: string;
    scheduleId?: string;
    slotStart?: string;
    patientId?: string;
  };
  Reschedule: { bookingId: string; slotStart?: string };
};

export const appointmentScreens: ScreenGroup<AppointmentParams> = {
  BookAppointment: BookAppointmentScreen,
  Reschedule: RescheduleScreen,
};
