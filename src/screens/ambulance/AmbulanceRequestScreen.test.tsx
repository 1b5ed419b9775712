import { screen } from '@testing-library/react-native';
import { fakePosition } from '../../../dev/fake-api/fakeDevice';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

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

  const keys = api.listRequests('POST /bookings').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('makes an emergency call offline', async () => {
  const { services, setNetworkMode } = await renderForm();
  await setNetworkMode('offline');

  await pressButton(/Life in danger/);
  await pressButton(/907/);

  expect(services.externalApps.callPhone).toHaveBeenCalledWith('907');
});
