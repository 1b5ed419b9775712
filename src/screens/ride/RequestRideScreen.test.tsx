import { screen } from '@testing-library/react-native';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

function renderForm() {
  return renderApp({
    user: buildUser('client'),
    route: ['RequestRide', { bookingId: 'appointment', purpose: 'outbound' }],
  });
}

it('does not request a ride before its fare is shown', async () => {
  await renderForm();

  expect(await screen.findByRole('button', { name: 'Request ride' })).toBeDisabled();
});

it('asks before going back from a typed address', async () => {
  await renderForm();
  await pressButton('Pickup: Choose a location');
  await pressButton('Current location');
  await fillField('Address or landmark', 'Gerji, blue gate');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('schedules a later pickup 45 min before the appointment', async () => {
  const { api } = await renderForm();
  await pressButton('Pickup: Choose a location');
  await pressButton('Current location');
  await screen.findByText('ETB 110');

  await pressByRole('radio', 'Later');
  await pressButton('Request ride');

  expect(api.listRequests('POST /bookings/{id}/rides')[0].body.scheduledAt).toBe(
    getInstantOnDay(3, '09:15'),
  );
});
