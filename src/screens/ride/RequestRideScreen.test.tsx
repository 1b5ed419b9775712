import { act, screen, waitFor } from '@testing-library/react-native';
import { buildSearchingRide } from '../../../dev/fake-api/fixtures/rides';
import { getInstantOnDay } from '../../../dev/fake-api/fixtures/time';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import {
  fillField,
  getCurrentRoute,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';

function renderForm() {
  return renderApp({
    user: buildUser('client'),
    route: ['RequestRide', { bookingId: 'appointment', purpose: 'outbound' }],
  });
}

async function chooseCurrentLocation() {
  await pressButton('Pickup: Choose a location');
  await pressButton('Current location');
  await screen.findByText('ETB 110');
}

it('does not request a ride before its fare is shown', async () => {
  await renderForm();

  expect(await screen.findByRole('button', { name: 'Request ride' })).toBeDisabled();
});

it('asks before going back from a typed address', async () => {
  await renderForm();
  await chooseCurrentLocation();
  await fillField('Address or landmark', 'Gerji, blue gate');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('opens the tracking screen after a request with a typed address', async () => {
  await renderForm();
  await chooseCurrentLocation();
  await fillField('Address or landmark', 'Gerji, blue gate');

  await pressButton('Request ride');

  await waitFor(() => expect(getCurrentRoute().name).toBe('RideTracking'));
});

it('keeps Home when the form is left before its response', async () => {
  const { api } = await renderForm();
  await chooseCurrentLocation();
  api.routes['POST /bookings/{id}/rides'] = () =>
    new Promise(resolve => setTimeout(() => resolve(buildSearchingRide('outbound')), 5_000));
  await pressButton('Request ride');

  await pressButton('Back');
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(getCurrentRoute().name).toBe('Home');
});

it('schedules a later pickup 45 min before the appointment', async () => {
  const { api } = await renderForm();
  await chooseCurrentLocation();

  await pressByRole('radio', 'Later');
  await pressButton('Request ride');

  expect(api.listRequests('POST /bookings/{id}/rides')[0].body.scheduledAt).toBe(
    getInstantOnDay(3, '09:15'),
  );
});
