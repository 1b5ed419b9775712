import { createAcceptedAppointment } from './support/bookings';
import { expect, test } from './support/fixtures';
import { getVisibleText, openTab, pressButton } from './support/page';

async function openOwnBooking(page) {
  await openTab(page, 'Bookings');
  await pressButton(page, /Antenatal check/);
}

test('acceptance 6: the provider sees a cancellation 5 h ahead without refreshing', async ({
  openApp,
  position,
}) => {
  const { client, clinic } = await createAcceptedAppointment(position, 5);
  const clinicPage = await openApp(clinic);
  await pressButton(clinicPage, /^All bookings/);
  await pressButton(clinicPage, /Antenatal check/);
  const clientPage = await openApp(client);
  await openOwnBooking(clientPage);

  await pressButton(clientPage, 'Cancel booking');
  await expect(getVisibleText(clientPage, 'This cannot be undone.')).toBeVisible();
  await pressButton(clientPage, 'Cancel booking');

  await expect(getVisibleText(clientPage, 'Cancelled by you')).toBeVisible();
  await expect(getVisibleText(clinicPage, 'Cancelled by the client')).toBeVisible();
});

test('acceptance 7: Cancel is disabled 1 h before the slot', async ({ openApp, position }) => {
  const { client } = await createAcceptedAppointment(position, 1);
  const page = await openApp(client);

  await openOwnBooking(page);

  await expect(page.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Call 011 661 2345' })).toBeVisible();
});

test('a visit that the provider completes can be removed from Past', async ({
  openApp,
  position,
}) => {
  const { client, clinic, booking } = await createAcceptedAppointment(position, 1);
  await clinic.api.patch(`/bookings/${booking.id}/state`, { state: 'in_progress' });
  const clinicPage = await openApp(clinic);
  await pressButton(clinicPage, /^All bookings/);
  await openTab(clinicPage, 'Active');
  await pressButton(clinicPage, /Antenatal check/);
  await pressButton(clinicPage, 'Complete');

  const page = await openApp(client);
  await openTab(page, 'Bookings');
  await openTab(page, 'Past');
  await pressButton(page, /Antenatal check/);
  await pressButton(page, 'Remove from my list');
  await pressButton(page, 'Remove');

  await expect(getVisibleText(page, 'No past bookings')).toBeVisible();
});
