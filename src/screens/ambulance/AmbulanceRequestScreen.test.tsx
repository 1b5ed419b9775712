import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakePosition } from '../../../dev/fake-api/fakeDevice';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import {
  fillField,
  navigateTo,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';

async function renderForm() {
  const app = await renderApp({ user: buildUser('client'), route: ['AmbulanceRequest'] });
  await screen.findByText('Fetan Ambulance');
  return app;
}

async function renderFormWithArea() {
  const app = await renderApp({
    user: buildUser('client'),
    route: ['AmbulanceRequest'],
    permissions: { location: 'blocked' },
  });
  await pressButton(/Where is the patient/);
  await pressButton(/Choose an area/);
  await pressButton('Adama');
  return app;
}

/** Opens the form on a phone whose position request stays pending until the test settles it. */
async function renderFormWhileLocating() {
  const app = await renderApp({ user: buildUser('client') });
  let positionRequest;
  app.services.location.getCurrentPosition = () =>
    new Promise((resolve, reject) => {
      positionRequest = { resolve, reject };
    });
  await navigateTo('AmbulanceRequest');
  await screen.findByText('Finding your location…');
  return { ...app, positionRequest };
}

async function placePin() {
  await pressButton('Pin on the map');
  fireEvent.press(await screen.findByLabelText('map'));
  await pressButton('Use this location');
}

function listIdempotencyKeys(api) {
  return api.listRequests('POST /bookings').map(({ headers }) => headers['Idempotency-Key']);
}

it('sends a request that was made while locating once the position arrives', async () => {
  const { api, positionRequest } = await renderFormWhileLocating();
  await pressButton('Request ambulance now');

  await act(async () => positionRequest.resolve(fakePosition));

  await screen.findByText('Finding an ambulance');
  expect(api.listRequests('POST /bookings')).toMatchObject([{ body: { pickup: fakePosition } }]);
});

it('asks for the pickup when locating fails after the request', async () => {
  const { positionRequest } = await renderFormWhileLocating();
  await pressButton('Request ambulance now');

  await act(async () => positionRequest.reject(new Error('timeout')));

  expect(await screen.findByText('Choose where the ambulance should come')).toBeOnTheScreen();
});

it('requests from the current position to the nearest hospital', async () => {
  const { api } = await renderForm();

  await pressButton('Request ambulance now');

  expect(api.listRequests('POST /bookings')[0].body).toMatchObject({
    pickup: fakePosition,
    destination: { text: 'Entoto General Hospital' },
  });
});

it('keeps the typed condition when a chip is pressed', async () => {
  await renderForm();

  await fillField('Patient’s condition', 'fell from a roof');
  await pressByRole('checkbox', 'Injury');

  expect(screen.getByLabelText('Patient’s condition')).toHaveDisplayValue(
    'Injury, fell from a roof',
  );
});

it('needs a typed address when the pickup is an area', async () => {
  await renderFormWithArea();

  await pressButton('Request ambulance now');

  expect(
    await screen.findByText('Type the address, so that the driver can find you'),
  ).toBeOnTheScreen();
});

it('needs a typed address with a map pin when location is denied', async () => {
  await renderApp({
    user: buildUser('client'),
    route: ['AmbulanceRequest'],
    permissions: { location: 'blocked' },
  });
  await pressButton(/Where is the patient/);
  await placePin();

  await pressButton('Request ambulance now');

  expect(
    await screen.findByText('Type the address, so that the driver can find you'),
  ).toBeOnTheScreen();
});

it('accepts a map pin without text when location is allowed', async () => {
  await renderForm();
  await pressButton(/Current location/);
  await placePin();

  await pressButton('Request ambulance now');

  expect(await screen.findByText('Finding an ambulance')).toBeOnTheScreen();
});

it('marks an area as approximate', async () => {
  const { api } = await renderFormWithArea();

  await fillField('Pickup address or landmark', 'Kebele 04, green gate');
  await pressButton('Request ambulance now');

  expect(api.listRequests('POST /bookings')[0].body.pickup).toMatchObject({
    text: 'Kebele 04, green gate',
    isApproximate: true,
  });
});

it('retries a failed request with the same Idempotency-Key', async () => {
  const { api } = await renderForm();
  api.failOnce('POST /bookings', 503, 'internal');

  await pressButton('Request ambulance now');
  await screen.findByRole('alert');
  await pressButton('Request ambulance now');

  const keys = listIdempotencyKeys(api);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('keeps the Idempotency-Key when the hospitals load between two attempts', async () => {
  const { api } = await renderApp({
    user: buildUser('client'),
    route: ['AmbulanceRequest'],
    prepare: fakeApi => fakeApi.failOnce('GET /ambulances/nearby', 503, 'internal'),
  });
  await screen.findByRole('button', { name: 'Retry' });
  api.failOnce('POST /bookings', 503, 'internal');
  await pressButton('Request ambulance now');
  await pressButton('Retry');
  await screen.findByText('Fetan Ambulance');

  await pressButton('Request ambulance now');

  const keys = listIdempotencyKeys(api);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('says that a request from an operator page goes to that operator only', async () => {
  await renderApp({
    user: buildUser('client'),
    route: ['AmbulanceRequest', { providerId: 'fetan' }],
  });

  expect(await screen.findByText('Only the operator that you chose is asked.')).toBeOnTheScreen();
});

it('says that the request can be sent when the nearby list fails to load', async () => {
  await renderApp({
    user: buildUser('client'),
    route: ['AmbulanceRequest'],
    prepare: api => api.failOnce('GET /ambulances/nearby', 429, 'rate_limited'),
  });

  expect(await screen.findByText(/could not be listed. You can still send/)).toBeOnTheScreen();
});

it('can drop a chosen operator that has no free ambulance', async () => {
  const { api } = await renderApp({
    user: buildUser('client'),
    route: ['AmbulanceRequest', { providerId: 'fetan' }],
    prepare: ({ state }) => (state.ambulanceAvailability.items = []),
  });

  await pressButton('Ask all operators');
  await pressButton('Request ambulance now');

  await waitFor(() =>
    expect(api.listRequests('POST /bookings')[0].body.providerId).toBeUndefined(),
  );
});

it('makes an emergency call offline', async () => {
  const { services, setNetworkMode } = await renderForm();
  await setNetworkMode('offline');

  await pressButton(/Life in danger/);
  await pressButton(/907/);

  expect(services.externalApps.callPhone).toHaveBeenCalledWith('907');
});
