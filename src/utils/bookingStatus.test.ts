import { buildAppointment, buildBooking, buildOrder } from '../../dev/fake-api/fixtures/bookings';
import {
  buildQuote,
  buildQuotedTourism,
  buildTourismDetails,
} from '../../dev/fake-api/fixtures/tourism';
import { getBookingStatus } from './bookingStatus';

const expiry = {
  state: 'cancelled',
  actor: 'system',
  reasonCode: 'expired',
  createdAt: '2027-01-11T05:00:00Z',
} as const;

it.each([
  ['in_progress', 'a started visit', buildAppointment({ state: 'in_progress' })],
  [
    'expired',
    'an unanswered request',
    buildAppointment({ state: 'cancelled', timeline: [expiry] }),
  ],
  ['accepted', 'a visit whose taxi failed', buildAppointment({ allowedActions: ['retry_ride'] })],
  [
    'readyForPickup',
    'a started pickup',
    buildOrder({ state: 'in_progress', fulfilment: 'pickup' }),
  ],
  ['onTheWay', 'a started delivery', buildOrder({ state: 'in_progress' })],
  ['needsDriver', 'a delivery whose ride failed', buildOrder({ allowedActions: ['retry_ride'] })],
  [
    'searching',
    'an ambulance request',
    buildBooking({ id: 'id', kind: 'ambulance', state: 'requested' }),
  ],
  ['quoteReady', 'a quote that its viewer can confirm', buildQuotedTourism()],
  ['quoteSent', 'the agency’s open quote', buildQuotedTourism({ viewer: 'provider' })],
  [
    'quoteExpired',
    'a quote that the client cannot confirm',
    buildQuotedTourism({ allowedActions: [] }),
  ],
  [
    'quoteExpired',
    'the agency’s quote after validUntil',
    buildQuotedTourism({
      viewer: 'provider',
      tourism: buildTourismDetails({ quote: buildQuote({ validUntil: '2026-12-31' }) }),
    }),
  ],
  [
    'quoteConfirmed',
    'a confirmed quote',
    buildQuotedTourism({
      tourism: buildTourismDetails({ quote: buildQuote({ isConfirmed: true }) }),
    }),
  ],
])('returns %s for %s', (expectedStatus, _description, booking) => {
  expect(getBookingStatus(booking)).toBe(expectedStatus);
});
