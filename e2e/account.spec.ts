import {
  createPendingProvider,
  createVerifiedProvider,
  generateContact,
  PASSWORD,
  registerAccount,
  signInAsAdmin,
} from './support/accounts';
import { expect, test } from './support/fixtures';
import { addPhoto, getVisibleText, pressButton, pressProfileRow } from './support/page';
import { readEmailedCode } from './support/mailbox';

function fillField(page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

async function fillAccount(page, roleLabel: string) {
  const contact = generateContact();
  await pressButton(page, 'Register');
  await page.getByRole('radio', { name: roleLabel }).click();
  await fillField(page, 'Full name', 'Hana Tesfaye');
  await fillField(page, 'Phone number', contact.phone.replace('+251', '0'));
  await fillField(page, 'Email', contact.email);
  await fillField(page, 'Password', PASSWORD);
  return contact;
}

async function fillPosition(page) {
  await pressButton(page, /Choose a location/);
  await pressButton(page, /Current location/);
  await expect(page.getByRole('button', { name: /: Current location/ })).toBeVisible();
  await fillField(page, 'City', 'Adama');
}

async function fillLicense(page) {
  await fillField(page, 'License number', 'LIC-731');
  await addPhoto(page);
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
}

async function submitAndVerify(page, email: string) {
  await pressButton(page, 'Create account');
  await fillField(page, 'Verification code', await readEmailedCode(email));
}

async function registerLaboratory(page, name: string) {
  const { email } = await fillAccount(page, 'Provider');
  await pressButton(page, 'Next');
  await pressButton(page, /^Category/);
  await page.getByRole('radio', { name: 'Laboratory' }).click();
  await fillField(page, 'Business name', name);
  await pressButton(page, 'Next');
  await fillPosition(page);
  await fillField(page, 'Address or landmark', 'Beside the bus station');
  await pressButton(page, 'Next');
  await fillLicense(page);
  await submitAndVerify(page, email);
}

test('acceptance 1: a new client lands on Home with no bookings', async ({ openApp }) => {
  const page = await openApp();

  const { email } = await fillAccount(page, 'Client');
  await submitAndVerify(page, email);

  await expect(getVisibleText(page, 'No upcoming bookings')).toBeVisible();
});

test('acceptance 2: a provider appears in search only after approval', async ({ openApp }) => {
  const name = 'Kereyu Laboratory';
  const providerPage = await openApp();
  await registerLaboratory(providerPage, name);
  await expect(getVisibleText(providerPage, 'Pending Verification')).toBeVisible();
  const clientPage = await openApp(await registerAccount());
  await pressButton(clientPage, 'Search doctors, drugs, tests');
  await clientPage.getByRole('searchbox').fill(name);
  await expect(getVisibleText(clientPage, 'No providers found; widen the radius')).toBeVisible();

  const adminPage = await openApp(await signInAsAdmin());
  const approveButton = adminPage.getByRole('button', { name: 'Approve' });
  const card = adminPage.locator('div').filter({ hasText: name, has: approveButton }).last();
  await card.locator(approveButton).click();

  await expect(providerPage.getByRole('tab', { name: 'Requests' })).toBeVisible();
  await clientPage.getByRole('searchbox').fill('Kereyu');
  await expect(getVisibleText(clientPage, name)).toBeVisible();
});

test('acceptance 11: Amharic stays after a restart', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('radio', { name: 'አማርኛ' }).click();
  await expect(page.getByRole('button', { name: 'ይመዝገቡ' })).toBeVisible();
  await expect
    .poll(() => page.evaluate("JSON.parse(localStorage['persist:root']).preferences"))
    .toContain('"am"');

  await page.reload();

  await expect(page.getByRole('button', { name: 'ይመዝገቡ' })).toBeVisible();
});

test('a client who forgot the password resets it and is signed in', async ({ openApp }) => {
  const { user } = await registerAccount();
  const page = await openApp();
  await pressButton(page, 'Sign in');
  await fillField(page, 'Phone number', user.phone);
  await fillField(page, 'Password', 'not the password');
  await pressButton(page, 'Sign in');
  await expect(getVisibleText(page, 'Phone or password incorrect')).toBeVisible();

  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await fillField(page, 'Verification code', await readEmailedCode(user.email));
  await fillField(page, 'New password', 'battery staple');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a driver registers with a fleet and gets the Jobs tab on approval', async ({
  openApp,
  position,
}) => {
  await createVerifiedProvider({ category: 'taxi', name: 'Wenchi Rides', ...position });
  const page = await openApp();
  const { email, phone } = await fillAccount(page, 'Driver');
  await pressButton(page, 'Next');
  await fillField(page, 'Make and color', 'White Toyota Vitz');
  await fillField(page, 'Plate number', 'AA 3-45678');
  await pressButton(page, 'Next');
  await fillPosition(page);
  await page.getByRole('radio', { name: 'Join a provider' }).click();
  await page.getByRole('searchbox').fill('Wenchi');
  await pressButton(page, /Wenchi Rides/);
  await pressButton(page, 'Next');
  await fillLicense(page);
  await submitAndVerify(page, email);
  await expect(getVisibleText(page, 'Pending Verification')).toBeVisible();

  const admin = await signInAsAdmin();
  const { items } = await admin.api.get('/admin/drivers?limit=100');
  const driver = items.find(item => item.phone === phone);
  await admin.api.patch(`/admin/drivers/${driver.id}/status`, { status: 'verified' });

  expect(driver.fleetLink).toMatchObject({ providerName: 'Wenchi Rides', status: 'requested' });
  await expect(page.getByRole('tab', { name: 'Jobs' })).toBeVisible();
});

test('a rejected provider reads the reason and resubmits', async ({ openApp, position }) => {
  const account = await createPendingProvider({
    category: 'clinic',
    name: 'Sodere Clinic',
    ...position,
  });
  const admin = await signInAsAdmin();
  await admin.api.patch(`/admin/providers/${account.provider.id}/status`, {
    status: 'rejected',
    reason: 'The number differs from the photo',
  });
  const page = await openApp(account);
  await expect(getVisibleText(page, 'The number differs from the photo')).toBeVisible();

  await pressButton(page, 'Edit and resubmit');
  await fillField(page, 'License number', 'LIC-20419');
  await pressButton(page, 'Resubmit');

  await expect(getVisibleText(page, 'Pending Verification')).toBeVisible();
});

test('a verified provider that changes its license waits for approval again', async ({
  openApp,
  position,
}) => {
  const page = await openApp(
    await createVerifiedProvider({ category: 'clinic', name: 'Langano Clinic', ...position }),
  );
  await pressProfileRow(page, /Business profile/);

  await fillField(page, 'License number', 'LIC-999');
  await pressButton(page, 'Save');
  await pressButton(page, 'Send for approval');

  await expect(getVisibleText(page, 'Pending Verification')).toBeVisible();
});
