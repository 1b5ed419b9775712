import { createVerifiedProvider, registerAccount } from './support/accounts';
import { movePositionBy4Km } from './support/deliveries';
import { expect, test } from './support/fixtures';
import {
  addPhoto,
  chooseFile,
  getVisibleText,
  openTab,
  pressButton,
  pressProfileRow,
} from './support/page';

const DRUG_NAME = 'Amoxicillin 500 mg capsule';

async function createPharmacy(position, drugFields = {}) {
  const pharmacy = await createVerifiedProvider({
    category: 'pharmacy',
    name: 'Abay Pharmacy',
    ...position,
  });
  await pharmacy.api.post('/me/provider/catalog', {
    name: DRUG_NAME,
    kind: 'drug',
    price: '100',
    unit: 'strip',
    stock: 3,
    ...drugFields,
  });
  return pharmacy;
}

/** Goes from Home through the seller's page to Checkout, with its only item. */
async function openCheckout(page, quantity, category = /Pharmacy/, sellerName = 'Abay Pharmacy') {
  await pressButton(page, category);
  await getVisibleText(page, sellerName).click();
  await pressButton(page, 'Add');
  await pressButton(page, /View cart/);
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  await page.getByRole('textbox', { name: /Quantity of/ }).fill(String(quantity));
}

async function placeOrder(page) {
  await pressButton(page, 'Place order');
  await expect(getVisibleText(page, /W-[0-9A-Z]{6}/)).toBeVisible();
}

test('acceptance 4: 4 of a stock of 3 is blocked, and an accepted order of 2 leaves 1', async ({
  openApp,
  position,
}) => {
  const pharmacy = await createPharmacy(position);
  const page = await openApp(await registerAccount());
  await openCheckout(page, 4);

  await pressButton(page, 'Place order');
  await expect(getVisibleText(page, `Not enough ${DRUG_NAME}: 3 in stock`)).toBeVisible();

  await page.getByRole('textbox', { name: /Quantity of/ }).fill('2');
  await placeOrder(page);
  const pharmacyPage = await openApp(pharmacy);
  await pressButton(pharmacyPage, 'Accept');
  await expect(pharmacyPage.getByRole('button', { name: 'Accept', exact: true })).toBeHidden();
  await openTab(pharmacyPage, 'Catalog');
  await expect(getVisibleText(pharmacyPage, '1 in stock')).toBeVisible();
});

test('acceptance 5: a prescription-only drug asks for the prescription', async ({
  openApp,
  position,
}) => {
  await createPharmacy(position, { prescriptionOnly: true });
  const page = await openApp(await registerAccount());
  await openCheckout(page, 1);

  await pressButton(page, 'Place order');
  await expect(
    getVisibleText(page, `Add a photo of your prescription for ${DRUG_NAME}`),
  ).toBeVisible();

  await addPhoto(page);
  await expect(getVisibleText(page, 'Attached')).toBeVisible();
  await placeOrder(page);
});

test('acceptance 8: a delivery of ETB 200 over 4 km totals ETB 310', async ({
  openApp,
  position,
}) => {
  const pharmacy = await createPharmacy(movePositionBy4Km(position));
  const page = await openApp(await registerAccount());
  await openCheckout(page, 2);

  await page.getByRole('radio', { name: 'Delivery' }).click();
  await pressButton(page, /Deliver to/);
  await getVisibleText(page, 'Current location').click();

  await expect(getVisibleText(page, 'Delivery, 4 km')).toBeVisible();
  await expect(getVisibleText(page, 'ETB 310')).toBeVisible();
  await placeOrder(page);
  expect((await pharmacy.api.get('/bookings')).items).toMatchObject([{ total: '310' }]);
});

test('a clinic orders oxygen, and the plant accepts it', async ({ openApp, position }) => {
  const plant = await createVerifiedProvider({
    category: 'oxygen_plant',
    name: 'Tana Gases',
    ...position,
  });
  await plant.api.post('/me/provider/catalog', {
    name: 'Cylinder refill, 40 l',
    kind: 'oxygen',
    price: '1500',
    stock: 30,
  });
  const clinic = await createVerifiedProvider({
    category: 'clinic',
    name: 'Sheger Clinic',
    ...position,
  });
  const page = await openApp(clinic);
  await pressProfileRow(page, /Buy from other providers/);

  await openCheckout(page, 12, /Oxygen/, 'Tana Gases');
  await expect(getVisibleText(page, 'ETB 18,000')).toBeVisible();
  await placeOrder(page);
  await pressButton(await openApp(plant), 'Accept');

  await expect
    .poll(async () => (await clinic.api.get('/bookings?as=client')).items)
    .toMatchObject([{ state: 'accepted', total: '18000' }]);
});

test('a pharmacy imports its stock sheet', async ({ openApp, position }) => {
  const lines = [
    'Stock count, January',
    'Item;Cost price;Selling price;Qty',
    `${DRUG_NAME};80;120;40`,
    'Insulin glargine pen;900;1.200,50 Br;7',
    'Salbutamol inhaler;200;260;',
  ];
  const page = await openApp(await createPharmacy(position));
  await openTab(page, 'Catalog');
  await pressButton(page, 'Catalog tools');
  await pressButton(page, /Import a spreadsheet/);

  await chooseFile(page, 'Choose a file', {
    name: 'stock.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
  await pressButton(page, 'Next');
  await expect(getVisibleText(page, 'Row 5')).toBeVisible();
  await pressButton(page, 'Import 2 items');
  await expect(getVisibleText(page, '1 new, 1 changed, 1 rejected')).toBeVisible();
  await pressButton(page, 'Done');

  await expect(getVisibleText(page, 'ETB 1,200.50')).toBeVisible();
  await expect(getVisibleText(page, '40 in stock')).toBeVisible();
});
