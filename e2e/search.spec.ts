import { createVerifiedProvider, registerAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getVisibleText, pressButton } from './support/page';

async function openSearch(page, text: string) {
  await pressButton(page, 'Search doctors, drugs, tests');
  await page.getByRole('searchbox').fill(text);
}

test('a misspelled name finds a hospital after the radius is widened', async ({
  openApp,
  position,
}) => {
  await createVerifiedProvider({
    ...position,
    lat: position.lat + 0.135,
    category: 'hospital',
    name: 'Zewditu Memorial',
  });
  const page = await openApp(await registerAccount());

  await openSearch(page, 'zawditu');
  await expect(getVisibleText(page, 'No providers found; widen the radius')).toBeVisible();
  await pressButton(page, 'Search within 25 km');

  await expect(getVisibleText(page, 'Similar spellings')).toBeVisible();
  await expect(page.getByRole('button', { name: /Zewditu Memorial.*15 km/ })).toBeVisible();
});

test('with location denied, a typed city lists its providers by name', async ({
  openApp,
  position,
}) => {
  await createVerifiedProvider({ ...position, category: 'lab', name: 'Zala Lab', city: 'Mekelle' });
  await createVerifiedProvider({ ...position, category: 'lab', name: 'Ayder Lab', city: 'መቐለ' });
  const page = await openApp(await registerAccount(), { permissions: [] });

  await pressButton(page, 'Lab tests');
  await expect(getVisibleText(page, 'Wanza cannot see your location')).toBeVisible();
  await page.getByLabel('Type your city').fill('Mek’ele');
  await pressButton(page, 'Search in this city');

  await expect(page.getByText(/^(Ayder|Zala) Lab$/)).toHaveText(['Ayder Lab', 'Zala Lab']);
});

test('a similar drug name shows stock only after the client chooses it', async ({
  openApp,
  position,
}) => {
  const pharmacy = await createVerifiedProvider({
    ...position,
    category: 'pharmacy',
    name: 'Gibe Pharmacy',
  });
  await pharmacy.api.post('/me/provider/catalog', {
    kind: 'drug',
    name: 'Frusemide 40mg',
    price: '35',
    stock: 12,
  });
  const page = await openApp(await registerAccount());

  await openSearch(page, 'furosemide');
  await expect(getVisibleText(page, 'Did you mean one of these?')).toBeVisible();
  await expect(getVisibleText(page, 'Frusemide 40mg')).toBeHidden();
  await pressButton(page, 'Frusemide');

  await expect(getVisibleText(page, 'Frusemide 40mg')).toBeVisible();
  await expect(getVisibleText(page, '12 in stock')).toBeVisible();
});

test('a returning client books a favorite doctor within five taps from Home', async ({
  openApp,
  position,
}) => {
  const doctor = await createVerifiedProvider({
    ...position,
    category: 'doctor',
    name: 'Dr. Lensa Gudina',
  });
  for (const name of ['Consultation', 'Vaccination']) {
    await doctor.api.post('/me/provider/catalog', { kind: 'service', name, price: '600' });
  }
  const page = await openApp(await registerAccount());
  await pressButton(page, 'Doctors');
  await pressButton(page, /Dr. Lensa Gudina/);
  await pressButton(page, 'Add to favorites');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, /^\d\d:\d\d$/);
  await page.getByRole('radio', { name: /Consultation/ }).click();
  await pressButton(page, 'Next');
  await pressButton(page, 'Request appointment');

  await expect(getVisibleText(page, 'Request sent')).toBeVisible();
});
