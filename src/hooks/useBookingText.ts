import { useTranslation } from 'react-i18next';
import type { Booking } from '../services/api';
import {
  formatBookingTime,
  formatPatient,
  formatPrice,
  formatSubject,
  listAddressLines,
} from '../utils/bookingText';
import { useFormatter } from './useFormatter';
import { useLanguage } from './useLanguage';

interface BookingText {
  /** The provider for a client, and the patient for a provider. */
  title: string;
  subject: string;
  patient: string;
  when: string;
  alternateWhen?: string;
  addressLines: string[];
  price: string;
}

/** Describes a booking of any kind for its viewer. A text that does not apply is empty. */
export function useBookingText(booking: Booking): BookingText {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const language = useLanguage();
  const patient = formatPatient(t, formatter, booking);
  const providerName = booking.provider?.name ?? t('category.name.ambulance');
  return {
    title: booking.viewer === 'provider' ? patient : providerName || t('profile.deletedAccount'),
    subject: formatSubject(t, booking),
    patient,
    ...formatBookingTime(formatter, booking),
    addressLines: listAddressLines(booking, language),
    price: formatPrice(t, formatter.formatMoney, booking),
  };
}
