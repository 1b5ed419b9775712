import { useEffect } from 'react';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { useMarkMessagesRead } from '../../services/api';
import { BOOKING_PATHS } from '../../services/realtime/invalidation';

/** Marks the other party's messages as read while isUnreadVisible. A new fetchedAt retries a failed mark. */
export function useMessageReadMarks(
  bookingId: string,
  isUnreadVisible: boolean,
  fetchedAt: number,
): void {
  const invalidatePaths = useInvalidatePaths();
  const { mutate: markRead } = useMarkMessagesRead({
    mutation: { onSuccess: () => invalidatePaths([...BOOKING_PATHS, '/me/notifications']) },
  });
  useEffect(() => {
    if (isUnreadVisible) {
      markRead({ id: bookingId });
    }
  }, [isUnreadVisible, fetchedAt, bookingId, markRead]);
}
