import type { Booking } from '../../src/services/api';
import { buildAppointment } from '../fake-api/fixtures/bookings';
import { buildReview } from '../fake-api/fixtures/reviews';
import { getInstantFromNow } from '../fake-api/fixtures/time';
import { buildUser } from '../fake-api/fixtures/users';
import type { AppSetup, Scenario } from './types';

const user = buildUser('client');

export function openCompletedBooking(overrides: Partial<Booking>): AppSetup {
  return {
    user,
    route: ['BookingDetail', { bookingId: 'appointment' }],
    prepare(api) {
      api.state.bookings = [
        buildAppointment({
          state: 'completed',
          allowedActions: [],
          cancelDeadline: null,
          slotStart: getInstantFromNow(-25),
          timeline: [
            ...buildAppointment().timeline,
            { state: 'in_progress', actor: 'provider', createdAt: getInstantFromNow(-25) },
            { state: 'completed', actor: 'provider', createdAt: getInstantFromNow(-2) },
          ],
          ...overrides,
        }),
      ];
    },
  };
}

const reviewableBooking = openCompletedBooking({ allowedActions: ['review'] });

export const reviewScenarios: Scenario[] = [
  { name: 'review/prompt', ...reviewableBooking },
  {
    name: 'review/sheet',
    ...reviewableBooking,
    listPresses: t => [t('review.write'), t('review.stars', { count: 4 })],
    getForm: t => ({
      submitLabel: t('review.send'),
      values: { [t('review.text')]: 'Kind and on time.' },
    }),
  },
  {
    name: 'review/written',
    ...openCompletedBooking({
      review: buildReview({ bookingId: 'appointment', createdAt: getInstantFromNow(0) }),
    }),
  },
  {
    name: 'review/provider',
    user,
    route: ['ProviderReviews', { providerId: 'doctor' }],
    hasNetworkStates: true,
  },
  {
    name: 'review/business-empty',
    user: buildUser('provider'),
    route: ['BusinessReviews'],
    prepare(api) {
      api.routes['GET /providers/{id}/reviews'] = () => ({ items: [], nextCursor: null });
      api.state.providers.forEach(provider => (provider.ratingCount = 0));
    },
  },
  { name: 'review/own', user, route: ['MyReviews'], hasNetworkStates: true },
  {
    name: 'review/own-empty',
    user,
    route: ['MyReviews'],
    prepare: api => (api.state.reviews = []),
  },
  {
    name: 'review/report-provider',
    user,
    route: ['ProviderDetail', { providerId: 'doctor' }],
    listPresses: t => [t('search.detail.report')],
  },
  { name: 'review/reports', user, route: ['MyReports'], hasNetworkStates: true },
  {
    name: 'review/reports-edit',
    user,
    route: ['MyReports'],
    listPresses: t => [`${t('common.edit')}: Abay Pharmacy`],
    getForm: t => ({ submitLabel: t('review.report.send') }),
  },
  {
    name: 'review/reports-empty',
    user,
    route: ['MyReports'],
    prepare: api => (api.state.reports = []),
  },
];
