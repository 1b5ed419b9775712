import type { TFunction } from 'i18next';
import type { Booking, Language } from '../services/api';
import { translateAreaName } from './areas';
import { getBookingStatus, isAtProvider, isFinished } from './bookingStatus';
import type { DateFormatter } from './dateFormatter';
import { toCents } from './money';

/** Returns "Booking W-7K4Q2M" or "Order W-7K4Q2M". */
export function formatReference(t: TFunction, { kind, reference }: Booking): string {
  return t(`booking.title.${kind}`, { reference });
}

/** In Amharic and Afaan Oromo the word for a booking means only an appointment. */
export const nounByKind = {
  appointment: 'booking',
  order: 'order',
  ambulance: 'request',
  tourism: 'request',
} as const;

export function formatStatus(t: TFunction, booking: Booking): string {
  return t(`booking.status.${getBookingStatus(booking)}`);
}

/** Returns "Naol, 6 years". A deleted client's booking has no name left. */
export function formatPatient(
  t: TFunction,
  formatter: DateFormatter,
  { patient, client }: Booking,
): string {
  const name = patient?.name || client.name || t('profile.deletedAccount');
  return patient?.birthDate ? `${name}, ${formatter.formatAge(patient.birthDate)}` : name;
}

/** Returns what was booked: the service, the first order line, the treatment or the condition. */
export function formatSubject(t: TFunction, booking: Booking): string {
  const [firstLine, ...otherLines] = booking.lines;
  if (!firstLine) {
    return (
      booking.serviceName ||
      booking.tourism?.treatment ||
      booking.ambulance?.patientCondition ||
      t(`booking.kind.${booking.kind}`)
    );
  }
  return otherLines.length > 0
    ? t('booking.moreItems', { name: firstLine.name, count: otherLines.length })
    : `${firstLine.qty} × ${firstLine.name}`;
}

/** Returns the slot, the travel dates or else the time of the request, and its reading in the other calendar. */
export function formatBookingTime(
  formatter: DateFormatter,
  { slotStart, tourism, createdAt }: Booking,
): { when: string; alternateWhen?: string } {
  if (tourism) {
    const { travelStartDate: start, travelEndDate: end } = tourism;
    const [when, alternateWhen] = [formatter.calendar, formatter.otherCalendar].map(
      calendar =>
        `${formatter.formatDayAndMonth(start, calendar)} – ${formatter.formatFullDate(end, calendar)}`,
    );
    return { when, alternateWhen };
  }
  return slotStart
    ? {
        when: formatter.formatDateTime(slotStart),
        alternateWhen: formatter.formatAlternateDateTime(slotStart),
      }
    : { when: formatter.formatDateTime(createdAt) };
}

/** Returns the address of a visit, pickup or delivery, then its area. The other kinds show their own places. */
export function listAddressLines(booking: Booking, language: Language): string[] {
  const { kind, address, provider } = booking;
  if (kind === 'ambulance' || kind === 'tourism') {
    return [];
  }
  const [text, areaName] = isAtProvider(booking)
    ? [provider?.addressText, provider?.city]
    : [address?.text, address?.area];
  return [text, translateAreaName(areaName ?? '', language)].flatMap(line => line || []);
}

/** Returns the total, or the quote for tourism. It is empty while a booking has no price. */
export function formatPrice(
  t: TFunction,
  formatMoney: (amount: string) => string,
  booking: Booking,
): string {
  const amount = booking.quoteAmount ?? booking.total;
  if (toCents(amount) > 0) {
    return formatMoney(amount);
  }
  return booking.kind === 'tourism' && !isFinished(booking) ? t('tourism.awaitingQuote') : '';
}
