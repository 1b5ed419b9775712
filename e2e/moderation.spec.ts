import { createVerifiedProvider, registerAccount, signInAsAdmin } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getVisibleText, openTab, pressButton } from './support/page';

test('a reported provider is suspended, sees why, and is reinstated', async ({
  openApp,
  position,
}) => {
  const clinic = await createVerifiedProvider({
    ...position,
    category: 'clinic',
    name: 'Entoto Clinic',
  });
  const client = await registerAccount();
  await client.api.put(`/me/favorites/${clinic.provider.id}`);
  const clinicPage = await openApp(clinic);
  const adminPage = await openApp(await signInAsAdmin());
  await openTab(adminPage, 'Reports');

  await test.step('the client reports the provider', async () => {
    const page = await openApp(client);
    await pressButton(page, /^Entoto Clinic/);
    await pressButton(page, 'Report this provider');
    await page.getByLabel('What happened?').fill('They charged twice the listed price');
    await pressButton(page, 'Send report');
    await expect(getVisibleText(adminPage, 'They charged twice the listed price')).toBeVisible();
  });

  await test.step('the admin suspends it', async () => {
    await pressButton(adminPage, 'Suspend');
    await adminPage.getByRole('radio', { name: 'Overcharging' }).click();
    await pressButton(adminPage, 'Suspend');
    await expect(
      clinicPage.getByRole('heading', { name: 'Your account is suspended' }),
    ).toBeVisible();
    await expect(getVisibleText(clinicPage, 'Reason: Overcharging')).toBeVisible();
  });

  await test.step('the admin finds it by phone and reinstates it', async () => {
    await openTab(adminPage, 'Accounts');
    await adminPage.getByRole('searchbox').fill(clinic.user.phone.replace('+251', '0'));
    await expect(adminPage.getByRole('button', { name: 'Release phone' })).toHaveCount(1);
    await pressButton(adminPage, 'Reinstate');
    await expect(getVisibleText(adminPage, 'Reinstate Entoto Clinic?')).toBeVisible();
    await pressButton(adminPage, 'Reinstate');
    await expect(clinicPage.getByRole('tab', { name: 'Requests' })).toBeVisible();
  });
});
