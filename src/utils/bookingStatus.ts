import type { Booking, BookingState, Quote } from '../services/api';
import type { Tone } from '../styles/theme';
import { getToday, toLocalDate } from './calendar';
import { canRetryRide, isRideOpen } from './rideStatus';

export const toneByStatus = {
  requested: 'waiting',
  accepted: 'accepted',
  rejected: 'failed',
  in_progress: 'primary',
  completed: 'done',
  cancelled: 'neutral',
  no_show: 'failed',
  expired: 'neutral',
  readyForPickup: 'done',
  onTheWay: 'primary',
  searching: 'waiting',
  needsDriver: 'failed',
  quoteReady: 'done',
  quoteSent: 'waiting',
  quoteExpired: 'neutral',
  quoteConfirmed: 'accepted',
} as const satisfies Record<string, Tone>;

/** A booking's state, refined into what it means for its kind. */
type BookingStatus = keyof typeof toneByStatus;

export function isUpcoming({ state }: Booking): boolean {
  return state === 'requested' || state === 'accepted';
}

export function isFinished(booking: Booking): boolean {
  return !isUpcoming(booking) && booking.state !== 'in_progress';
}

/** True for an appointment of an earlier day that its provider has not closed. */
export function isOverdue(booking: Booking): boolean {
  const { slotStart } = booking;
  return slotStart !== null && toLocalDate(slotStart) < getToday() && !isFinished(booking);
}

/** True when the client goes to the provider, and false when the provider comes or delivers. */
export function isAtProvider({ fulfilment }: Booking): boolean {
  return fulfilment === 'visit' || fulfilment === 'pickup';
}

/** Deletion erases the provider's phone, which is otherwise required. */
export function hasDeletedProvider({ provider }: Booking): boolean {
  return provider?.phone === '';
}

export function hasOpenRide({ ride }: Booking): boolean {
  return ride !== undefined && isRideOpen(ride);
}

/** Returns the status of one step in booking's timeline. */
export function getStepStatus({ kind, fulfilment }: Booking, state: BookingState): BookingStatus {
  if (state !== 'in_progress') {
    return state;
  }
  if (fulfilment === 'pickup') {
    return 'readyForPickup';
  }
  return fulfilment === 'delivery' || kind === 'ambulance' ? 'onTheWay' : state;
}

function getQuoteStatus({ viewer, allowedActions }: Booking, quote: Quote): BookingStatus {
  if (quote.isConfirmed) {
    return 'quoteConfirmed';
  }
  if (viewer === 'client') {
    return allowedActions.includes('confirm_quote') ? 'quoteReady' : 'quoteExpired';
  }
  return quote.validUntil < getToday() ? 'quoteExpired' : 'quoteSent';
}

export function getBookingStatus(booking: Booking): BookingStatus {
  const { state, kind, fulfilment } = booking;
  const quote = booking.tourism?.quote;
  if (booking.timeline.at(-1)?.reasonCode === 'expired') {
    return 'expired';
  }
  const dependsOnRide = kind === 'ambulance' || fulfilment === 'delivery';
  if (dependsOnRide && !isFinished(booking) && canRetryRide(booking)) {
    return 'needsDriver';
  }
  if (state === 'requested' && kind === 'ambulance') {
    return booking.ride?.state === 'failed' ? 'needsDriver' : 'searching';
  }
  if (state === 'accepted' && quote) {
    return getQuoteStatus(booking, quote);
  }
  return getStepStatus(booking, state);
}

export function needsPrescription({ lines }: Booking): boolean {
  return lines.some(line => line.prescriptionOnly);
}

export function getOtherPartyPhone({
  viewer,
  provider,
  ambulance,
  client,
}: Booking): string | undefined {
  return viewer === 'client' ? provider?.phone : ambulance?.contactPhone || client.phone;
}
