import { addDays, getToday, toInstant, toLocalMoment } from '../src/utils/calendar';
import { createVerifiedProvider, registerAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { addPhoto, getVisibleText, openTab, pressButton } from './support/page';

const DAY_OFFSET = 2;
const date = addDays(getToday(), DAY_OFFSET);
const weekday = toLocalMoment(date).day();
const dateLabel = toLocalMoment(date).format('ddd, D MMM');

/** The provider has one service, and its first slots are on date from opens to midnight. */
async function createBookableProvider(fields, opens = '10:00') {
  const account = await createVerifiedProvider({
    category: 'doctor',
    name: 'Dr. Selam Bekele',
    ...fields,
  });
  await account.api.put('/me/provider/hours', {
    hours: [{ weekday, opens, closes: '00:00', slotMinutes: 30 }],
  });
  const service = await addService(account, 'Pediatric visit');
  return { ...account, service };
}

function addService(account, name: string) {
  return account.api.post('/me/provider/catalog', { name, kind: 'service', price: '600' });
}

async function bookNewClient(doctor, time: string) {
  const client = await registerAccount();
  const booking = await client.api.post('/bookings', {
    kind: 'appointment',
    providerId: doctor.provider.id,
    serviceId: doctor.service.id,
    slotStart: toInstant(date, time),
  });
  return { ...client, booking };
}

function getOption(page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true });
}

async function pressSlotChip(page, category: string, time: string) {
  await pressButton(page, category);
  await pressButton(page, time);
}

async function sendRequest(page) {
  await pressButton(page, 'Next');
  await pressButton(page, 'Request appointment');
}

async function addFamilyMember(page, name: string) {
  await pressButton(page, 'Add a family member');
  await page.getByLabel('Full name').fill(name);
  await getOption(page, 'Male').click();
  await page.getByLabel('Day', { exact: true }).fill('14');
  await page.getByLabel(/^Month:/).click();
  await page.getByText('February', { exact: true }).click();
  await page.getByLabel('Year', { exact: true }).fill('2020');
  await pressButton(page, 'Save');
  await expect(getOption(page, new RegExp(name))).toBeChecked();
}

async function attachPhoto(page) {
  await addPhoto(page);
  await expect(getVisibleText(page, 'Attached')).toBeVisible();
}

test('a client books for a new family member, and the provider completes the visit', async ({
  openApp,
  position,
}) => {
  const doctor = await createBookableProvider(position);
  await addService(doctor, 'Vaccination');
  const doctorPage = await openApp(doctor);
  await expect(getVisibleText(doctorPage, 'No requests are waiting')).toBeVisible();
  const page = await openApp(await registerAccount());

  await pressSlotChip(page, 'Doctors', '10:30');
  await getOption(page, /Vaccination/).click();
  await addFamilyMember(page, 'Naol');
  await attachPhoto(page);
  await sendRequest(page);
  await pressButton(page, 'View booking');

  await getVisibleText(doctorPage, /^Naol/).click();
  await expect(doctorPage.getByRole('button', { name: 'Attachment 1' })).toBeVisible();
  await pressButton(doctorPage, 'Accept');
  await expect(page.getByRole('button', { name: 'Get a ride' })).toBeVisible();
  await pressButton(doctorPage, 'Start visit');
  await expect(getVisibleText(doctorPage, 'Start this visit now?')).toBeVisible();
  await pressButton(doctorPage, 'Start visit');
  await pressButton(doctorPage, 'Complete');

  await expect(page.getByRole('button', { name: 'Book again' })).toBeVisible();
});

test('a home-care booking carries the home address', async ({ openApp, position }) => {
  const agency = await createBookableProvider({
    ...position,
    category: 'homecare',
    name: 'Enat Home Care',
  });
  const page = await openApp(await registerAccount());

  await pressSlotChip(page, 'Home care', '10:00');
  await pressButton(page, /^Home address/);
  await pressButton(page, /^Current location/);
  await page.getByLabel('Address or landmark').fill('Behind the school');
  await sendRequest(page);

  await expect(getVisibleText(page, 'Request sent')).toBeVisible();
  expect((await agency.api.get('/bookings')).items).toMatchObject([
    { fulfilment: 'home', address: { ...position, text: 'Behind the school' } },
  ]);
});

test('acceptance 3: the second client to submit a slot sees "Slot just taken"', async ({
  openApp,
  position,
}) => {
  await createBookableProvider(position);
  const firstPage = await openApp(await registerAccount());
  const secondPage = await openApp(await registerAccount());
  await pressSlotChip(firstPage, 'Doctors', '10:00');
  await pressSlotChip(secondPage, 'Doctors', '10:00');
  await sendRequest(firstPage);
  await expect(getVisibleText(firstPage, 'Request sent')).toBeVisible();

  await sendRequest(secondPage);

  await expect(getVisibleText(secondPage, 'Slot just taken')).toBeVisible();
  await expect(getOption(secondPage, '10:30')).toBeVisible();
  await expect(getOption(secondPage, '10:00')).toHaveCount(0);
});

test('a client moves into a cancelled slot from the inbox alert', async ({ openApp, position }) => {
  const doctor = await createBookableProvider(position);
  const slotOwner = await bookNewClient(doctor, '10:00');
  const subscriber = await bookNewClient(doctor, '15:00');
  const subscriberPage = await openApp(subscriber);
  await pressButton(subscriberPage, /Pediatric visit/);
  const alertSwitch = subscriberPage.getByRole('switch', { name: 'Earlier-slot alert' });
  await alertSwitch.click();
  await expect(alertSwitch).toBeChecked();
  await expect(alertSwitch).toBeEnabled();
  await pressButton(subscriberPage, 'Back');

  const slotOwnerPage = await openApp(slotOwner);
  await pressButton(slotOwnerPage, /Pediatric visit/);
  await pressButton(slotOwnerPage, 'Cancel booking');
  await expect(getVisibleText(slotOwnerPage, 'This cannot be undone.')).toBeVisible();
  await pressButton(slotOwnerPage, 'Cancel booking');

  await pressButton(subscriberPage, 'Inbox, 1 unread');
  await pressButton(subscriberPage, /An earlier time is free/);
  await pressButton(subscriberPage, 'Move to this time');

  await expect(getVisibleText(subscriberPage, 'Moved to a new time')).toBeVisible();
  expect((await subscriber.api.get(`/bookings/${subscriber.booking.id}`)).slotStart).toBe(
    slotOwner.booking.slotStart,
  );
});

test('a phone on Dubai time shows a 23:00 slot on its Addis Ababa date', async ({
  openApp,
  position,
}) => {
  await createBookableProvider(position, '23:00');
  const page = await openApp(await registerAccount(), { timezoneId: 'Asia/Dubai' });

  await pressSlotChip(page, 'Doctors', '23:00');
  await expect(getVisibleText(page, 'Who is the patient?')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getOption(page, '23:00')).toBeChecked();
  await expect(getOption(page, dateLabel)).toBeChecked();
});

test('hours and a blocked time from the editor decide the free slots', async ({
  openApp,
  position,
}) => {
  const doctor = await createBookableProvider(position);
  await bookNewClient(doctor, '20:00');
  const page = await openApp(doctor);
  await openTab(page, 'Schedule');
  await getOption(page, dateLabel).click();
  await pressButton(page, 'Block time');
  await page.getByRole('switch', { name: 'All day' }).click();
  await pressButton(page, 'Block this time');
  await expect(page.getByRole('button', { name: /^Unblock/ })).toBeVisible();

  await pressButton(page, 'Hours and slots');
  await pressButton(page, /^Slot length/);
  await page.getByLabel('Minutes per appointment').fill('90');
  await pressButton(page, 'Save');
  await pressButton(page, /day Closed$/);
  await getOption(page, 'Open').click();
  await page.getByRole('checkbox', { name: 'Copy to all days' }).click();
  await pressButton(page, 'Save hours');

  await expect(page.getByRole('dialog').getByText('Hana Tesfaye')).toBeVisible();
  const slots = await doctor.api.get(
    `/providers/${doctor.provider.id}/slots?fromDate=${date}&toDate=${date}`,
  );
  expect(slots.items.map(({ start }) => toLocalMoment(start).format('HH:mm'))).toEqual([
    '08:30',
    '10:00',
    '14:30',
    '16:00',
  ]);
});
