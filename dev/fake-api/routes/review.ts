import type {
  Report,
  ReportInput,
  ReportUpdate,
  Review,
  ReviewInput,
} from '../../../src/services/api';
import { buildPublicReviews, buildReport, buildReview } from '../fixtures/reviews';
import { getInstantFromNow, getInstantOnDay } from '../fixtures/time';
import { addRecord, createId, deleteRecord, getRecord, toPage, updateRecord } from '../records';
import type { FakeState } from '../state';
import type { FakeRequest, FakeRoutes } from '../types';

const DRIVER_NAME = 'Dawit Girma';

export interface ReviewState {
  reviews: Review[];
  reports: Report[];
}

export function createReviewState(): ReviewState {
  const closedReport = buildReport({
    id: 'closed-report',
    providerId: null,
    driverId: 'driver',
    subjectName: DRIVER_NAME,
    reason: 'He drove very fast with my mother in the car.',
    status: 'closed',
    createdAt: getInstantOnDay(-12, '11:00'),
  });
  return { reviews: [buildReview()], reports: [buildReport(), closedReport] };
}

/** Stores a booking's review in the list and on the booking; undefined removes it from both. */
function storeReview(state: FakeState, bookingId: string, review?: Review): Review | undefined {
  const otherReviews = state.reviews.filter(other => other.bookingId !== bookingId);
  state.reviews = review ? [review, ...otherReviews] : otherReviews;
  const booking = state.bookings.find(({ id }) => id === bookingId);
  if (booking) {
    const otherActions = booking.allowedActions.filter(action => action !== 'review');
    booking.allowedActions = review ? otherActions : [...otherActions, 'review'];
    booking.review = review;
  }
  return review;
}

export const reviewRoutes: FakeRoutes = {
  'GET /providers/{id}/reviews': () => toPage(buildPublicReviews()),
  'GET /me/reviews': (_, state) => toPage(state.reviews),
  'POST /bookings/{id}/review': ({ id, body }: FakeRequest<ReviewInput>, state) => {
    const review = buildReview({
      id: createId(),
      bookingId: id,
      providerName: getRecord(state.bookings, id).provider?.name,
      createdAt: getInstantFromNow(0),
      ...body,
    });
    return storeReview(state, id, review);
  },
  'PATCH /bookings/{id}/review': ({ id, body }: FakeRequest<ReviewInput>, state) => {
    const stored = state.reviews.find(review => review.bookingId === id);
    return storeReview(state, id, buildReview({ ...stored, bookingId: id, ...body }));
  },
  'DELETE /bookings/{id}/review': ({ id }, state) => storeReview(state, id),

  'GET /me/reports': (_, state) => toPage(state.reports),
  'POST /reports': ({ body }: FakeRequest<ReportInput>, state) => {
    const report = buildReport({
      id: createId(),
      providerId: null,
      subjectName: body.providerId ? getRecord(state.providers, body.providerId).name : DRIVER_NAME,
      createdAt: getInstantFromNow(0),
      ...body,
    });
    return addRecord(state.reports, report);
  },
  'PATCH /reports/{id}': ({ id, body }: FakeRequest<ReportUpdate>, state) =>
    updateRecord(state.reports, id, body),
  'DELETE /reports/{id}': ({ id }, state) => deleteRecord(state.reports, id),
};
