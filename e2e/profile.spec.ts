import { generateContact, PASSWORD, registerAccount } from './support/accounts';
import { createAcceptedAppointment } from './support/bookings';
import { expect, test } from './support/fixtures';
import { getVisibleText, openTab, pressButton, pressProfileRow } from './support/page';
import { readEmailedCode } from './support/mailbox';

async function signIn(page, account) {
  await pressButton(page, 'Sign in');
  await page.getByLabel('Phone number').fill(account.user.phone);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await pressButton(page, 'Sign in');
}

test('deleting the account signs out and cancels a booking inside the 2 h cutoff', async ({
  openApp,
  position,
}) => {
  const { client, clinic, booking } = await createAcceptedAppointment(position, 1);
  const page = await openApp(client);
  await pressProfileRow(page, 'Account');

  await pressButton(page, 'Delete account');
  await page.getByLabel('Current password').fill(PASSWORD);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: 'Register' })).toBeVisible();
  expect(await clinic.api.get(`/bookings/${booking.id}`)).toMatchObject({
    state: 'cancelled',
    client: { name: '', phone: '' },
  });
});

test('the next user of a phone finds none of the previous user’s data offline', async ({
  openApp,
  position,
}) => {
  const { client } = await createAcceptedAppointment(position, 5);
  const page = await openApp(client);
  const readStorage = () => page.evaluate('JSON.stringify(localStorage)');
  await openTab(page, 'Bookings');
  await expect.poll(readStorage).toContain('Sheger Clinic');
  await pressProfileRow(page, 'Sign out');
  await expect(getVisibleText(page, 'Sign out of Wanza?')).toBeVisible();
  await pressButton(page, 'Sign out');

  await signIn(page, await registerAccount('client', 'Kebede Alemu'));
  await expect(getVisibleText(page, /Kebede/)).toBeVisible();
  await page.context().setOffline(true);
  await openTab(page, 'Bookings');

  await expect(getVisibleText(page, /No connection/)).toBeVisible();
  await expect(page.getByText('Sheger Clinic')).toHaveCount(0);
  expect(await readStorage()).not.toMatch(new RegExp(`Sheger|Hana|${client.user.id}`));
});

test('a new email address takes effect with its code', async ({ openApp }) => {
  const { email } = generateContact();
  const page = await openApp(await registerAccount());
  await pressProfileRow(page, 'Account');

  await pressButton(page, /^Email/);
  await page.getByLabel('New email').fill(email);
  await page.getByLabel('Current password').fill(PASSWORD);
  await pressButton(page, 'Send code');
  await page.getByLabel('Verification code').fill(await readEmailedCode(email));

  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('a new password signs the other phone out and tells it so', async ({ openApp }) => {
  const client = await registerAccount();
  const otherPage = await openApp();
  await signIn(otherPage, client);
  await expect(otherPage.getByRole('tab', { name: 'Profile' })).toBeVisible();
  const page = await openApp(client);
  await pressProfileRow(page, 'Account');

  await pressButton(page, 'Change password');
  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill('another password');
  await pressButton(page, 'Save');

  await expect(getVisibleText(otherPage, 'Your session has ended. Sign in again.')).toBeVisible();
});

test('a family member’s birth date can be entered in the Ethiopian calendar', async ({
  openApp,
}) => {
  const page = await openApp(await registerAccount());
  await pressProfileRow(page, 'Family members');

  await pressButton(page, 'Add a family member');
  await page.getByLabel('Full name').fill('Sifan Tesfaye');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('radio', { name: 'Ethiopian' }).click();
  await page.getByLabel('Day', { exact: true }).fill('24');
  await page.getByLabel(/^Month:/).click();
  await page.getByText('Tir', { exact: true }).click();
  await page.getByLabel('Year', { exact: true }).fill('2014');
  await pressButton(page, 'Save');

  await expect(page.getByText('1 Feb 2022', { exact: true })).toBeVisible();
});

test('the month list of a birth date shows several months at once', async ({ openApp }) => {
  const page = await openApp(await registerAccount());
  await pressProfileRow(page, 'Family members');
  await pressButton(page, 'Add a family member');

  await page.getByLabel(/^Month:/).click();

  await expect(page.getByText('May', { exact: true })).toBeInViewport();
});
