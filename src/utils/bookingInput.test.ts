import { buildAppointment, buildOrder, homePlace } from '../../dev/fake-api/fixtures/bookings';
import { matchesBookingInput } from './bookingInput';

const order = buildOrder({ addressId: 'home', notes: 'Call first', attachmentUrls: [] });
const [{ itemId, qty }] = order.lines;
const orderInput = {
  kind: 'order' as const,
  providerId: order.providerId,
  fulfilment: order.fulfilment,
  addressId: 'home',
  notes: ' Call first ',
  lines: [{ itemId, qty }],
};

it('matches the input that the server has trimmed and priced', () => {
  expect(matchesBookingInput(order, orderInput)).toBe(true);
});

it('matches a slotStart in another offset', () => {
  const appointment = buildAppointment({ slotStart: '2027-01-12T07:00:00Z' });

  const input = { ...appointment, slotStart: '2027-01-12T10:00:00+03:00' };

  expect(matchesBookingInput(appointment, input)).toBe(true);
});

it.each([
  ['quantity', { lines: [{ itemId, qty: qty + 1 }] }],
  ['address', { addressId: undefined, address: homePlace }],
  ['note', { notes: undefined }],
  ['attachment', { attachmentUrls: ['/uploads/prescription'] }],
  ['seller', { providerId: 'other' }],
])('does not match an input with another %s', (_name, change) => {
  expect(matchesBookingInput(order, { ...orderInput, ...change })).toBe(false);
});
