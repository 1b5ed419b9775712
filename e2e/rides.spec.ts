import { createVerifiedProvider, registerAccount } from './support/accounts';
import { createAcceptedAppointment } from './support/bookings';
import { createAcceptedDelivery, movePositionBy4Km } from './support/deliveries';
import { createOnlineDriver } from './support/drivers';
import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton } from './support/page';

/** Presses each of the driver's buttons, and waits for the text that the client then sees. */
async function driveRide(driverPage, clientPage, expectedTexts: string[]) {
  const steps = [['Accept'], ['Arrived'], ['Picked up'], ['Delivered', 'Finish job']];
  for (const [index, labels] of steps.entries()) {
    for (const label of labels) {
      await pressButton(driverPage, label);
    }
    await expect(getVisibleText(clientPage, expectedTexts[index])).toBeVisible();
  }
}

async function openAmbulanceForm(page) {
  await pressButton(page, /Request an ambulance/);
  await expect(getVisibleText(page, 'Current location')).toBeVisible();
}

test('acceptance 9: without an ambulance online, the ride fails with Retry and the provider phone', async ({
  openApp,
  position,
}) => {
  await createVerifiedProvider({
    category: 'ambulance',
    name: 'Fetan Ambulance',
    phone: '0111234567',
    ...position,
  });
  const page = await openApp(await registerAccount());

  await openAmbulanceForm(page);
  await pressButton(page, 'Request ambulance now');

  await expect(getVisibleText(page, 'No ambulance is free nearby')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(getVisibleText(page, '011 123 4567')).toBeVisible();
});

test('an ambulance is requested in three taps and tracked to the hospital', async ({
  openApp,
  position,
}) => {
  await createVerifiedProvider({
    category: 'hospital',
    name: 'Entoto General Hospital',
    ...movePositionBy4Km(position),
  });
  const driverPage = await openApp(await createOnlineDriver({ type: 'ambulance', ...position }));
  const page = await openApp(await registerAccount());

  await pressButton(page, /Request an ambulance/);
  await expect(getVisibleText(page, 'Entoto General Hospital')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Labour' }).click();
  await pressButton(page, 'Request ambulance now');
  await expect(getVisibleText(page, 'Finding an ambulance')).toBeVisible();
  await driveRide(driverPage, page, [
    'The ambulance is on its way',
    'The ambulance has arrived',
    'On the way to the facility',
    'The patient has arrived',
  ]);

  await expect(getVisibleText(page, 'ETB 110')).toBeVisible();
});

test('Retry reaches an ambulance that has come online since', async ({ openApp, position }) => {
  const page = await openApp(await registerAccount());
  await openAmbulanceForm(page);
  await pressButton(page, 'Request ambulance now');
  await expect(getVisibleText(page, 'No ambulance is free nearby')).toBeVisible();

  await createOnlineDriver({ type: 'ambulance', ...position });
  await pressButton(page, 'Retry');

  await expect(getVisibleText(page, 'Finding an ambulance')).toBeVisible();
});

test('with location denied, the typed address reaches the driver', async ({ openApp }) => {
  const gondar = { latitude: 12.6, longitude: 37.47 };
  const driver = await createOnlineDriver({
    type: 'ambulance',
    lat: gondar.latitude,
    lng: gondar.longitude,
  });
  const driverPage = await openApp(driver, { geolocation: gondar });
  const page = await openApp(await registerAccount(), { permissions: [] });

  await pressButton(page, /Request an ambulance/);
  await pressButton(page, /Where is the patient/);
  await pressButton(page, /Choose an area/);
  await pressButton(page, 'Gondar');
  await page.getByLabel('Pickup address or landmark').fill('Kebele 04, green gate');
  await pressButton(page, 'Request ambulance now');
  await pressButton(driverPage, 'Accept');

  await expect(getVisibleText(driverPage, 'Kebele 04, green gate')).toBeVisible();
});

test('a delivery appears on Home and is tracked to the door', async ({ openApp, position }) => {
  const driverPage = await openApp(await createOnlineDriver({ type: 'taxi', ...position }));
  const { client } = await createAcceptedDelivery(position);
  const page = await openApp(client);

  await pressButton(page, /Finding a driver/);
  await driveRide(driverPage, page, [
    'A driver is going to collect the order',
    'The driver is collecting the order',
    'The order is on the way',
    'The order was delivered',
  ]);

  await expect(getVisibleText(page, 'ETB 310')).toBeVisible();
});

test("a passenger ride leaves its booking's state and total unchanged", async ({
  openApp,
  position,
}) => {
  const { client, booking } = await createAcceptedAppointment(movePositionBy4Km(position), 5);
  const driverPage = await openApp(await createOnlineDriver({ type: 'taxi', ...position }));
  const page = await openApp(client);

  await pressButton(page, /Antenatal check/);
  await pressButton(page, 'Get a ride');
  await pressButton(page, 'Pickup: Choose a location');
  await pressButton(page, 'Current location');
  await expect(getVisibleText(page, 'ETB 110')).toBeVisible();
  await pressButton(page, 'Request ride');
  await driveRide(driverPage, page, [
    'The taxi is on its way',
    'The taxi has arrived',
    /^On the way$/,
    'The ride is complete',
  ]);

  expect(await client.api.get(`/bookings/${booking.id}`)).toMatchObject({
    state: 'accepted',
    total: '400',
  });
});
