import { randomInt } from 'node:crypto';
import { createVerifiedProvider } from './support/accounts';
import { createAcceptedDelivery } from './support/deliveries';
import {
  acceptOffer,
  createOnlineDriver,
  createVerifiedDriver,
  setRideState,
} from './support/drivers';
import { expect, test } from './support/fixtures';
import { getVisibleText, openTab, pressButton, pressProfileRow } from './support/page';

test('a driver goes online, takes a delivery and finds its fare in the history', async ({
  openApp,
  position,
}) => {
  const page = await openApp(await createVerifiedDriver({ type: 'taxi', ...position }));
  await pressButton(page, 'Go online');
  await expect(getVisibleText(page, 'Waiting for a job')).toBeVisible();

  const { getOrder } = await createAcceptedDelivery(position);
  await expect(getVisibleText(page, 'New delivery · 4 km')).toBeVisible();
  await expect(getVisibleText(page, 'Collect ETB 310')).toBeVisible();
  await pressButton(page, 'Accept');
  await expect(getVisibleText(page, 'Gerji, behind the school')).toBeVisible();
  for (const label of ['Arrived', 'Picked up', 'Delivered', 'Finish job']) {
    await pressButton(page, label);
  }

  await expect(getVisibleText(page, 'Waiting for a job')).toBeVisible();
  expect((await getOrder()).state).toBe('completed');
  await openTab(page, 'History');
  await expect(getVisibleText(page, 'ETB 110')).toBeVisible();
});

test('after a restart the job is still there and positions reach the client', async ({
  openApp,
  position,
}) => {
  const driver = await createOnlineDriver({ type: 'taxi', ...position });
  const { getOrder } = await createAcceptedDelivery(position);
  const page = await openApp(driver);
  await pressButton(page, 'Accept');
  await expect(page.getByRole('button', { name: 'Arrived' })).toBeVisible();

  await page.reload();
  const latitude = position.lat + 0.01;
  await page.context().setGeolocation({ latitude, longitude: position.lng });

  await expect(page.getByRole('button', { name: 'Arrived' })).toBeVisible();
  await expect.poll(async () => (await getOrder()).ride.driverLat).toBe(latitude);
});

test('a driver joins a fleet, whose owner confirms the link and follows a ride', async ({
  openApp,
  position,
}) => {
  const name = `Tsehay Taxi ${randomInt(100_000, 1_000_000)}`;
  const ownerPage = await openApp(
    await createVerifiedProvider({ category: 'taxi', name, ...position }),
  );
  const driver = await createOnlineDriver({ type: 'taxi', ...position });
  const driverPage = await openApp(driver);

  await pressProfileRow(driverPage, /Work with a provider/);
  await pressButton(driverPage, 'Join a provider');
  await driverPage.getByRole('searchbox').fill(name);
  await pressButton(driverPage, new RegExp(name));
  await expect(getVisibleText(driverPage, `Waiting for ${name}`)).toBeVisible();
  await pressButton(ownerPage, 'Confirm');
  await expect(getVisibleText(driverPage, `You drive for ${name}`)).toBeVisible();

  await createAcceptedDelivery(position);
  const rideId = await acceptOffer(driver);
  await pressButton(ownerPage, 'Follow ride');
  await setRideState(driver, rideId, 'arrived');
  await expect(ownerPage.getByRole('group', { name: 'Step 2 of 4: Arrived' })).toBeVisible();
});
