import { useEffect } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useRealtimeEvent } from '../../hooks/useRealtimeEvent';
import { useInboxPreview, useMarkInboxRead } from './inboxQueries';
import { useCurrentRoute } from './useCurrentRoute';

const BOOKING_ROUTE_NAMES = ['BookingDetail', 'BookingSuccess', 'RideTracking'];

/** Marks the entries of the booking on screen, and a request that was answered, as read. */
export function useAutomaticReadMarks(): void {
  const { name = '', bookingId } = useCurrentRoute();
  const isBookingVisible = useIsForeground() && BOOKING_ROUTE_NAMES.includes(name);
  const unreadEntries = useInboxPreview()?.items.filter(entry => !entry.readAt) ?? [];
  const newestUnreadId = unreadEntries.find(entry => entry.bookingId === bookingId)?.id;
  const { mutate: markRead } = useMarkInboxRead();

  useEffect(() => {
    if (isBookingVisible && newestUnreadId) {
      markRead({ data: { bookingId } });
    }
  }, [isBookingVisible, newestUnreadId, bookingId, markRead]);

  useRealtimeEvent('booking:updated', event => {
    const request = unreadEntries.find(
      entry => entry.bookingId === event.bookingId && entry.type === 'booking_requested',
    );
    if (request && event.state !== 'requested') {
      markRead({ data: { notificationId: request.id } });
    }
  });
}
