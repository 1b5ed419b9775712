import { createHmac } from 'node:crypto';
import { createAcceptedAppointment } from './support/bookings';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';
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

/** The preview itself must still load, so only API requests fail. */
async function restartOfflineWithExpiredToken(page, { accessToken, refreshToken }) {
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await page.waitForFunction(() => localStorage.getItem('queries')?.includes('"tab":"past"'));
  await page.route(`${process.env.PREVIEW_URL}api/**`, route =>
    route.abort('internetdisconnected'),
  );
  const tokens = JSON.stringify({ accessToken: expireAccessToken(accessToken), refreshToken });
  await page.evaluate(value => localStorage.setItem('tokens', value), tokens);
  await page.reload();
  await page.getByRole('tab', { name: 'Bookings' }).click();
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

  await page.getByRole('tab', { name: 'Bookings' }).click();
  await expect(getVisibleText(page, /No connection · saved/)).toBeVisible();
  await expect(getVisibleText(page, 'ETB 400')).toBeVisible();

  // A search is not cached, so the form opens online.
  await page.context().setOffline(false);
  await page.getByRole('tab', { name: 'Home' }).click();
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

  await expect(getVisibleText(page, `Booking ${booking.reference}`)).toBeVisible();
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
