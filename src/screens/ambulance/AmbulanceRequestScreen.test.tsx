import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, TextInput } from 'react-native';
import { fakePosition } from '../../../dev/fake-api/fakeDevice';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import type { AppSetup } from '../../../dev/scenarios/types';
import { setForeground } from '../../../test/foreground';
import {
  fillField,
  navigateTo,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';

const user = buildUser('client');
const formSetup: AppSetup = { user, route: ['AmbulanceRequest'] };
const operatorFormSetup: AppSetup = { user, route: ['AmbulanceRequest', { providerId: 'fetan' }] };

async function renderForm() {
  const app = await renderApp(formSetup);
  await screen.findByText('Fetan Ambulance');
  return app;
}

async function renderFormWithArea() {
  const app = await renderApp({ ...formSetup, permissions: { location: 'blocked' } });
  await pressButton(/Where is the patient/);
  await pressButton(/Choose an area/);
  await pressButton('Adama');
  return app;
}

/** Opens the form on a phone whose position request stays pending until the test settles it. */
async function renderFormWhileLocating() {
  const app = await renderApp({ user });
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

it('focuses the missing address, which may be out of view', async () => {
  await renderFormWithArea();
  const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();

  await pressButton('Request ambulance now');

  expect(focusInput.mock.contexts[0]).toHaveProperty(
    'props.aria-label',
    'Pickup address or landmark',
  );
});

it('finds the pickup after location is allowed in the system settings', async () => {
  const setup: AppSetup = { ...formSetup, permissions: { location: 'blocked' } };
  await renderApp(setup);
  await pressButton('Open settings');
  await setForeground(false);

  setup.permissions.location = 'granted';
  await setForeground(true);

  expect(await screen.findByRole('button', { name: 'Pickup: Current location' })).toBeOnTheScreen();
});

it('asks before going back from a typed condition', async () => {
  await renderForm();
  await fillField('Patient’s condition', 'fell from a roof');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('asks before closing the destination sheet with a typed facility', async () => {
  await renderForm();
  await pressButton('Destination: Entoto General Hospital');
  await fillField('Another facility', 'Kotebe Health Center');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('needs a typed address with a map pin when location is denied', async () => {
  await renderApp({ ...formSetup, permissions: { location: 'blocked' } });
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

describe('after a failed request', () => {
  async function sendFailingRequest() {
    const { api } = await renderForm();
    api.failOnce('POST /bookings', 503, 'internal');
    await pressButton('Request ambulance now');
    await screen.findByRole('alert');
  }

  const emitKeyboardEvent = (name: string) =>
    act(async () =>
      DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 300, height: 260 } }),
    );
  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  it('closes the keyboard to show the error', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await sendFailingRequest();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('hides the error while the keyboard is open', async () => {
    await sendFailingRequest();

    await emitKeyboardEvent('keyboardDidShow');

    expect(screen.queryByRole('alert')).toBeNull();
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
    ...formSetup,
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
  await renderApp(operatorFormSetup);

  expect(await screen.findByText('Only the operator that you chose is asked.')).toBeOnTheScreen();
});

it('says that the request can be sent when the nearby list fails to load', async () => {
  await renderApp({
    ...formSetup,
    prepare: api => api.failOnce('GET /ambulances/nearby', 429, 'rate_limited'),
  });

  expect(await screen.findByText(/could not be listed. You can still send/)).toBeOnTheScreen();
});

it('can drop a chosen operator that has no free ambulance', async () => {
  const { api } = await renderApp({
    ...operatorFormSetup,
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
