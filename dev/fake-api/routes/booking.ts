import type {
  Booking,
  BookingAction,
  BookingInput,
  BookingState,
  BookingStateChange,
  BookingTab,
  BookingUpdate,
  ProviderDashboard,
  QuoteInput,
  TimelineEvent,
} from '../../../src/services/api';
import { isOverdue } from '../../../src/utils/bookingStatus';
import { toLocalDate } from '../../../src/utils/calendar';
import { buildRequestedBooking } from '../fixtures/bookingRequests';
import { buildOpenState, getInstantFromNow } from '../fixtures/time';
import { addRecord, deleteRecord, getRecord, toPage, updateRecord } from '../records';
import type { FakeState } from '../state';
import type { FakeRequest, FakeRoutes } from '../types';

export interface DashboardState {
  dashboard: Omit<ProviderDashboard, 'requests' | 'requestCount' | 'today' | 'todayCount'>;
}

export function createDashboardState(): DashboardState {
  return {
    dashboard: {
      openState: buildOpenState('18:00'),
      ratingAvg: 4.8,
      ratingCount: 31,
      hasHours: true,
      hasCatalog: true,
    },
  };
}

const tabByState: Record<BookingState, BookingTab> = {
  requested: 'upcoming',
  accepted: 'upcoming',
  in_progress: 'active',
  completed: 'past',
  rejected: 'past',
  cancelled: 'past',
  no_show: 'past',
};

/** Canned allowedActions, so that a booking can be clicked through to its end. */
const nextActionsByState: Partial<Record<BookingState, BookingAction[]>> = {
  accepted: ['start', 'cancel', 'message'],
  in_progress: ['complete', 'cancel', 'message'],
};

function recordEvent(
  booking: Booking,
  event: Omit<TimelineEvent, 'actor' | 'createdAt'>,
  change: Partial<Booking>,
): Booking {
  const updatedAt = getInstantFromNow(0);
  booking.timeline.push({ ...event, actor: booking.viewer, createdAt: updatedAt });
  return Object.assign(booking, { state: event.state, expiresAt: undefined, updatedAt }, change);
}

function listBookings(
  { tab, as, state, date }: FakeRequest['query'],
  fakeState: FakeState,
): Booking[] {
  return fakeState.bookings.filter(
    booking =>
      booking.viewer === (as ?? fakeState.user.role) &&
      (!tab || tabByState[booking.state] === tab) &&
      (!state || booking.state === state) &&
      (!date || (booking.slotStart && toLocalDate(booking.slotStart) === date)),
  );
}

export const bookingRoutes: FakeRoutes = {
  'POST /bookings': ({ body }: FakeRequest<BookingInput>, state) =>
    addRecord(state.bookings, buildRequestedBooking(body, state.providers)),
  'GET /bookings': ({ query }, state) => toPage(listBookings(query, state)),
  'GET /bookings/{id}': ({ id }, state) => getRecord(state.bookings, id),
  'PATCH /bookings/{id}': ({ id, body }: FakeRequest<BookingUpdate>, state) =>
    updateRecord(state.bookings, id, body),
  'DELETE /bookings/{id}': ({ id }, state) => deleteRecord(state.bookings, id),
  'PATCH /bookings/{id}/state': ({ id, body }: FakeRequest<BookingStateChange>, state) =>
    recordEvent(getRecord(state.bookings, id), body, {
      allowedActions: nextActionsByState[body.state] ?? ['message'],
    }),
  'GET /me/provider/dashboard': (_, state): ProviderDashboard => {
    const bookings = listBookings({ as: 'provider' }, state);
    const requests = bookings.filter(booking => booking.state === 'requested');
    const today = bookings.filter(
      booking => booking.state in nextActionsByState && !isOverdue(booking),
    );
    return {
      ...state.dashboard,
      requests,
      requestCount: requests.length,
      today,
      todayCount: today.length,
      overdue: bookings.filter(isOverdue),
    };
  },
  'PUT /bookings/{id}/quote': ({ id, body }: FakeRequest<QuoteInput>, state) => {
    const booking = getRecord(state.bookings, id);
    const revision = (booking.tourism?.quote?.revision ?? 0) + 1;
    return recordEvent(
      booking,
      { state: 'accepted', reasonCode: 'quote_sent' },
      {
        tourism: booking.tourism && {
          ...booking.tourism,
          quote: { ...body, revision, isConfirmed: false },
        },
        quoteAmount: body.amount,
        allowedActions: ['quote', 'cancel', 'message'],
      },
    );
  },
  'POST /bookings/{id}/quote/confirm': ({ id }, state) => {
    const booking = getRecord(state.bookings, id);
    const { tourism } = booking;
    return recordEvent(
      booking,
      { state: 'accepted', reasonCode: 'quote_confirmed' },
      {
        tourism: tourism?.quote && { ...tourism, quote: { ...tourism.quote, isConfirmed: true } },
        total: booking.quoteAmount ?? booking.total,
        allowedActions: ['cancel', 'message'],
      },
    );
  },
};
