import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { findListedBooking, replaceListedBooking } from './bookingCache';
import { getGetBookingQueryKey, getListMyReviewsQueryKey } from './generated/client';
import type { Booking, Review, ReviewPage } from './generated/client.schemas';
import { toPagedQueryKey } from './queryClient';

/**
 * Replaces the review of bookingId on the cached booking and in My reviews, so that a write shows even if the
 * refetch after it fails. An undefined review removes it. Each response keeps its age.
 */
export function replaceCachedReview(
  queryClient: QueryClient,
  bookingId: string,
  review: Review | undefined,
): void {
  function updateResponse<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData<Data>(queryKey, data => data && update(data), { updatedAt });
  }

  updateResponse<Booking>(getGetBookingQueryKey(bookingId), booking => ({ ...booking, review }));
  updateResponse<InfiniteData<ReviewPage>>(toPagedQueryKey(getListMyReviewsQueryKey()), list => ({
    ...list,
    pages: list.pages.map(page => ({
      ...page,
      items: page.items.flatMap(item => (item.bookingId === bookingId ? (review ?? []) : item)),
    })),
  }));
  const listed = findListedBooking(queryClient, bookingId);
  if (listed) {
    replaceListedBooking(queryClient, { ...listed.booking, review });
  }
}
