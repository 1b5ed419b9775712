import { createHmac } from 'node:crypto';
import { registerAccount } from './support/accounts';
import { createAcceptedAppointment } from './support/bookings';
import { expect, test } from './support/fixtures';
import { getVisibleText, openTab, pressButton, pressProfileRow } from './support/page';
import { createAgency, openTourismForm, submitTourismForm } from './support/tourism';

/** Returns accessToken with an expiry in the past, signed with the secret that startSystem generated. */
function expireAccessToken(accessToken: string) {
  const [header, payload] = accessToken.split('.');
  const claims = {
    ...JSON.parse(Buffer.from(payload, 'base64url').toString()),
    exp: Math.floor(Date.now() / 1000) - 3600,
  };
  const content = `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}`;
  return `${content}.${createHmac('sha256', process.env.JWT_SECRET).update(content).digest('base64url')}`;
}

function waitUntilStored(page, text: string) {
  return page.waitForFunction(
    expected => localStorage.getItem('queries')?.includes(expected),
    text,
  );
}

/** The preview itself must still load, so only API requests fail. */
async function restartOfflineWithExpiredToken(page, { accessToken, refreshToken }) {
  await openTab(page, 'Bookings');
  await waitUntilStored(page, '"tab":"past"');
  await page.route(`${process.env.PREVIEW_URL}api/**`, route =>
    route.abort('internetdisconnected'),
  );
  const tokens = JSON.stringify({ accessToken: expireAccessToken(accessToken), refreshToken });
  await page.evaluate(value => localStorage.setItem('tokens', value), tokens);
  await page.reload();
  await openTab(page, 'Bookings');
}

test('acceptance 10: offline, My bookings is readable and a new booking is refused', async ({
  openApp,
  position,
}) => {
  const { client } = await createAcceptedAppointment(position, 5);
  await createAgency(position);
  const page = await openApp(client);
  await expect(getVisibleText(page, 'Antenatal check')).toBeVisible();
  await page.context().setOffline(true);

  await openTab(page, 'Bookings');
  await expect(getVisibleText(page, /No connection · saved/)).toBeVisible();
  await expect(getVisibleText(page, 'ETB 400')).toBeVisible();

  // A search is not cached, so the form opens online.
  await page.context().setOffline(false);
  await openTab(page, 'Home');
  await openTourismForm(page);
  await page.context().setOffline(true);
  await submitTourismForm(page);
  await expect(getVisibleText(page, 'No connection; try again')).toBeVisible();
});

test('a booking opens after an offline cold start with an expired access token', async ({
  openApp,
  position,
}) => {
  const { client, booking } = await createAcceptedAppointment(position, 5);
  const page = await openApp(client);
  await restartOfflineWithExpiredToken(page, client.session);

  await pressButton(page, /Antenatal check/);

  await expect(
    getVisibleText(page, `Booking ${booking.reference.replace('-', '-\u2060')}`),
  ).toBeVisible();
  await expect(getVisibleText(page, /No connection · saved/)).toBeVisible();
});

test('the list refetches when the network returns after an offline cold start', async ({
  openApp,
  position,
}) => {
  const { client, clinic, booking } = await createAcceptedAppointment(position, 5);
  const page = await openApp(client);
  await restartOfflineWithExpiredToken(page, client.session);
  await clinic.api.patch(`/bookings/${booking.id}/state`, {
    state: 'cancelled',
    reason: 'The doctor is ill',
  });

  await page.unrouteAll();

  await expect(getVisibleText(page, 'No upcoming bookings')).toBeVisible();
});

test('family members are readable after an offline cold start without an earlier visit', async ({
  openApp,
}) => {
  const client = await registerAccount();
  await client.api.post('/me/family-members', {
    name: 'Naol Tesfaye',
    birthDate: '2020-06-14',
    sex: 'male',
  });
  const page = await openApp(client);
  await waitUntilStored(page, 'Naol Tesfaye');
  await restartOfflineWithExpiredToken(page, client.session);

  await pressProfileRow(page, 'Family members');

  await expect(getVisibleText(page, 'Naol Tesfaye')).toBeVisible();
});

test('saved addresses are readable after an offline cold start without an earlier visit', async ({
  openApp,
  position,
}) => {
  const client = await registerAccount();
  await client.api.post('/me/addresses', { ...position, label: 'Home', text: 'Behind the school' });
  const page = await openApp(client);
  await waitUntilStored(page, 'Behind the school');
  await restartOfflineWithExpiredToken(page, client.session);

  await pressProfileRow(page, 'Saved addresses');

  await expect(getVisibleText(page, 'Behind the school')).toBeVisible();
});

test('a change of name is refused and kept after an offline cold start', async ({ openApp }) => {
  const client = await registerAccount();
  const page = await openApp(client);
  await restartOfflineWithExpiredToken(page, client.session);
  await pressProfileRow(page, 'Account');

  await pressButton(page, /Hana Tesfaye/);
  await page.getByRole('textbox', { name: 'Full name' }).fill('Hana Girma');
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, 'No connection; try again')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Hana Girma');
});

test('a visited provider opens from Home after an offline cold start', async ({
  openApp,
  position,
}) => {
  await createAgency(position);
  const client = await registerAccount();
  const page = await openApp(client);
  await openTourismForm(page);
  await waitUntilStored(page, 'Abol Medical Travel');
  await page.reload();
  await restartOfflineWithExpiredToken(page, client.session);

  await openTab(page, 'Home');
  await pressButton(page, /Abol Medical Travel/);

  await expect(getVisibleText(page, /Beside the post office/)).toBeVisible();
});
