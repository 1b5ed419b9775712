import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import {
  getListNotificationsQueryKey,
  listNotifications,
  type NotificationPage,
  toPagedQueryOptions,
} from '../../services/api';

/** Reads the whole inbox. Each visit starts from useInboxPreview's page, which is current and readable offline. */
export function useInboxPages(): PagedQuery<NotificationPage> {
  const queryKey = getListNotificationsQueryKey();
  const preview = useQueryClient().getQueryState<NotificationPage>(queryKey);
  return useInfiniteQuery({
    ...toPagedQueryOptions({
      queryKey,
      fetchPage: (cursor, signal) => listNotifications({ cursor }, undefined, signal),
    }),
    initialData: preview?.data && { pages: [preview.data], pageParams: [''] },
    initialDataUpdatedAt: preview?.dataUpdatedAt,
    gcTime: 0,
  });
}
