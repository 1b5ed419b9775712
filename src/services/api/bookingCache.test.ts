import { QueryClient } from '@tanstack/react-query';
import { buildAppointment } from '../../../dev/fake-api/fixtures/bookings';
import { findListedBooking, replaceListedBooking } from './bookingCache';
import { getListBookingsQueryKey } from './generated/client';
import { toPagedQueryKey } from './queryClient';

const booking = buildAppointment();
const listQueryKey = getListBookingsQueryKey({ tab: 'upcoming' });

function createClientWithList(updatedAt: number) {
  const queryClient = new QueryClient();
  const list = { pages: [{ items: [booking], nextCursor: null }], pageParams: [''] };
  queryClient.setQueryData(toPagedQueryKey(listQueryKey), list, { updatedAt });
  return queryClient;
}

it('ignores an entry under /bookings that is not a paged list', () => {
  const queryClient = createClientWithList(1000);

  queryClient.setQueryData([...listQueryKey, 'ids'], [booking.id]);

  expect(findListedBooking(queryClient, booking.id)?.booking).toEqual(booking);
});

it('keeps the age of a list in which a booking is replaced', () => {
  const queryClient = createClientWithList(1000);

  replaceListedBooking(queryClient, { ...booking, state: 'cancelled' });

  expect(findListedBooking(queryClient, booking.id)).toMatchObject({
    booking: { state: 'cancelled' },
    updatedAt: 1000,
  });
});
