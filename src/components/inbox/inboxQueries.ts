import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import {
  isRetryable,
  type NotificationPage,
  useListNotifications,
  useMarkNotificationsRead,
} from '../../services/api';

const MAX_RETRY_COUNT = 5;

/** The unread count and the newest entries, or undefined until they have loaded. */
export function useInboxPreview(): NotificationPage | undefined {
  return useListNotifications(undefined, {
    query: {
      // No screen offers Retry for this query, and it finds the requests that the socket missed.
      retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isRetryable(error),
    },
  }).data;
}

export function useMarkInboxRead(): ReturnType<typeof useMarkNotificationsRead> {
  const invalidatePaths = useInvalidatePaths();
  return useMarkNotificationsRead({
    mutation: { onSuccess: () => invalidatePaths(['/me/notifications']) },
  });
}
