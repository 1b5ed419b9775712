import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { useIsForeground } from '../../hooks/useIsForeground';
import { type Booking, type Message, useMarkMessagesRead } from '../../services/api';
import { BOOKING_PATHS } from '../../services/realtime/invalidation';

/** Marks the other party's messages as read while the user can see them. A new fetchedAt retries a failed mark. */
export function useMessageReadMarks(
  { id, viewer }: Booking,
  messages: Message[],
  fetchedAt: number,
): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const invalidatePaths = useInvalidatePaths();
  const hasUnread = messages.some(message => message.sender !== viewer && !message.readAt);
  const { mutate: markRead } = useMarkMessagesRead({
    mutation: { onSuccess: () => invalidatePaths([...BOOKING_PATHS, '/me/notifications']) },
  });
  useEffect(() => {
    if (isFocused && isForeground && hasUnread) {
      markRead({ id });
    }
  }, [isFocused, isForeground, hasUnread, fetchedAt, id, markRead]);
}
