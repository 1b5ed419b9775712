import { createAcceptedAppointment } from './support/bookings';
import { expect, getVisibleText, pressButton, test } from './support/fixtures';

test('acceptance 12: the Review button is hidden once a completed booking is reviewed', async ({
  openApp,
  position,
}) => {
  const { client, clinic, booking } = await createAcceptedAppointment(position, 1);
  for (const state of ['in_progress', 'completed']) {
    await clinic.api.patch(`/bookings/${booking.id}/state`, { state });
  }
  const page = await openApp(client);
  await page.getByRole('tab', { name: 'Bookings' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await pressButton(page, /Antenatal check/);

  await pressButton(page, 'Review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Comment').fill('Kind staff and no queue');
  await pressButton(page, 'Send review');

  await expect(page.getByRole('img', { name: '4 stars' })).toBeVisible();
  await expect(getVisibleText(page, 'Kind staff and no queue')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review', exact: true })).toHaveCount(0);
});
