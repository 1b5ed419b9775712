import { screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../dev/fake-api/fixtures/bookings';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { pressByRole, renderApp } from '../../../test/renderApp';

function renderDetail(hasEarlierSlotAlert: boolean) {
  return renderApp({
    user: buildUser('client'),
    route: ['BookingDetail', { bookingId: 'appointment' }],
    prepare: api => {
      api.state.bookings = [buildAppointment({ hasEarlierSlotAlert })];
    },
  });
}

it.each([false, true])('toggles an alert that is %s', async hasAlert => {
  const { api } = await renderDetail(hasAlert);

  await pressByRole('switch', 'Earlier-slot alert');

  expect(api.state.bookings[0].hasEarlierSlotAlert).toBe(!hasAlert);
});

it('stays off when the request fails', async () => {
  const { api } = await renderDetail(false);
  api.failOnce('PUT /bookings/{id}/earlier-slot-alert', 500, 'internal');

  await pressByRole('switch', 'Earlier-slot alert');

  await screen.findByText(/Something went wrong/);
  expect(
    await screen.findByRole('switch', { name: 'Earlier-slot alert', checked: false }),
  ).toBeOnTheScreen();
});
