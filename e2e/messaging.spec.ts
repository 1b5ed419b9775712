import { readFileSync } from 'node:fs';
import { createVerifiedProvider, registerAccount } from './support/accounts';
import { requestAppointment } from './support/bookings';
import { expect, test } from './support/fixtures';
import { chooseFile, getVisibleText, pressButton, pressProfileRow } from './support/page';

const resultFile = {
  name: 'የደም ውጤት.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

/** Creates a client, a lab and a requested blood count for the client's son, Naol. */
async function createLabRequest(position) {
  const client = await registerAccount();
  const lab = await createVerifiedProvider({
    ...position,
    category: 'lab',
    name: 'Awash Laboratory',
  });
  const patient = await client.api.post('/me/family-members', {
    name: 'Naol',
    birthDate: '2020-06-14',
    sex: 'male',
  });
  await requestAppointment(client, lab, {
    serviceName: 'Complete blood count',
    hoursAhead: 48,
    patientId: patient.id,
  });
  return { client, lab };
}

async function openInboxEntry(page, text: RegExp) {
  await pressButton(page, /^Inbox, \d unread/);
  await pressButton(page, text);
}

async function openRequestMessages(labPage) {
  await openInboxEntry(labPage, /You have a new request/);
  await pressButton(labPage, /^Messages/);
}

async function sendText(page, text: string) {
  await page.getByRole('textbox', { name: 'Write a message' }).fill(text);
  await pressButton(page, 'Send');
}

async function sendResult(labPage) {
  await pressButton(labPage, 'Attach a photo or PDF');
  await chooseFile(labPage, 'Choose a PDF', resultFile);
  await pressButton(labPage, 'Send');
}

async function downloadResult(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, `Open ${resultFile.name}`);
  return readFileSync(await (await download).path());
}

test('a lab and its client exchange live messages with a PDF', async ({ openApp, position }) => {
  const { client, lab } = await createLabRequest(position);
  const [clientPage, labPage] = await Promise.all([openApp(client), openApp(lab)]);
  await openRequestMessages(labPage);

  await sendText(labPage, 'Has Naol eaten today?');
  await openInboxEntry(clientPage, /You have a new message/);
  await expect(getVisibleText(clientPage, 'Has Naol eaten today?')).toBeVisible();
  await expect(labPage.getByRole('img', { name: 'Read', exact: true })).toBeVisible();

  await sendText(clientPage, 'አልበላም');
  await expect(getVisibleText(labPage, 'አልበላም')).toBeVisible();

  await sendResult(labPage);
  expect(await downloadResult(clientPage)).toEqual(resultFile.buffer);
});

test('a lab result appears under the right family member', async ({ openApp, position }) => {
  const { client, lab } = await createLabRequest(position);
  const [clientPage, labPage] = await Promise.all([openApp(client), openApp(lab)]);
  await pressProfileRow(clientPage, 'Family records');
  await clientPage.getByRole('radio', { name: 'Naol' }).click();

  await openRequestMessages(labPage);
  await sendResult(labPage);

  expect(await downloadResult(clientPage)).toEqual(resultFile.buffer);
  const ownRecords = clientPage.waitForResponse(/\/me\/records$/);
  await clientPage.getByRole('radio', { name: 'Me', exact: true }).click();
  await ownRecords;
  await expect(getVisibleText(clientPage, 'No records yet')).toBeVisible();
});
