import type { TFunction } from 'i18next';
import type { Notification } from '../../services/api';

/** Returns the entry's title. A lock screen shows it too, so it names no provider, drug or condition. */
export function describeEntry(
  { type, bookingKind }: Pick<Notification, 'type' | 'bookingKind'>,
  t: TFunction,
): string {
  const hasOrderText =
    type === 'booking_started' || type === 'booking_completed' || type === 'booking_cancelled';
  return bookingKind === 'order' && hasOrderText
    ? t(`inbox.orderTypes.${type}`)
    : t(`inbox.types.${type}`);
}
