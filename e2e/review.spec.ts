import { createAcceptedAppointment } from './support/bookings';
import { expect, test } from './support/fixtures';
import { getVisibleText, openTab, pressButton, pressProfileRow } from './support/page';

async function createCompletedAppointment(position) {
  const { client, clinic, booking } = await createAcceptedAppointment(position, 1);
  for (const state of ['in_progress', 'completed']) {
    await clinic.api.patch(`/bookings/${booking.id}/state`, { state });
  }
  return { client, clinic, booking };
}

test('acceptance 12: the Review button is hidden once a completed booking is reviewed', async ({
  openApp,
  position,
}) => {
  const { client } = await createCompletedAppointment(position);
  const page = await openApp(client);
  await openTab(page, 'Bookings');
  await openTab(page, 'Past');
  await pressButton(page, /Antenatal check/);

  await pressButton(page, 'Review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Comment').fill('Kind staff and no queue');
  await pressButton(page, 'Send review');

  await expect(page.getByRole('img', { name: '4 stars' })).toBeVisible();
  await expect(getVisibleText(page, 'Kind staff and no queue')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review', exact: true })).toHaveCount(0);
});

test('a provider reads its reviews from the profile', async ({ openApp, position }) => {
  const { client, clinic, booking } = await createCompletedAppointment(position);
  await client.api.post(`/bookings/${booking.id}/review`, { stars: 5, text: 'Very clean' });
  const page = await openApp(clinic);

  await pressProfileRow(page, 'Client reviews');

  await expect(getVisibleText(page, 'Very clean')).toBeVisible();
});
