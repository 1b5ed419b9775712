import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readEmailedCode } from './mailbox';

export const PASSWORD = 'correct horse';
export const ADMIN_PHONE = '+251911000000';
export const PHOTO_PATH = join(__dirname, 'document.jpg');

/** Returns functions that call the real API, return its JSON and throw on an error status. */
function createApi(accessToken?: string) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const isForm = body instanceof FormData;
    const response = await fetch(`http://${process.env.HTTP_ADDR}${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} failed with status ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }
  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    async uploadPhoto(purpose: string) {
      const form = new FormData();
      form.set('purpose', purpose);
      form.set('file', new Blob([readFileSync(PHOTO_PATH)]), 'document.jpg');
      return (await sendRequest('POST', '/uploads', form)).url;
    },
  };
}

export function generateContact() {
  const number = String(randomInt(10_000_000)).padStart(7, '0');
  return { phone: `+25192${number}`, email: `user${number}@example.com` };
}

function toAccount(session) {
  return { session, user: session.user, api: createApi(session.accessToken) };
}

export async function registerAccount(role = 'client', fullName = 'Hana Tesfaye') {
  const contact = generateContact();
  const api = createApi();
  const { registrationId } = await api.post('/auth/register', {
    ...contact,
    fullName,
    role,
    password: PASSWORD,
    language: 'en',
  });
  return toAccount(
    await api.post('/auth/verify', { registrationId, code: await readEmailedCode(contact.email) }),
  );
}

export async function signInAsAdmin() {
  return toAccount(
    await createApi().post('/auth/login', { phone: ADMIN_PHONE, password: PASSWORD }),
  );
}

/** fields needs category, name, lat and lng. */
export async function createPendingProvider(fields) {
  const account = await registerAccount('provider', 'Selam Bekele');
  const provider = await account.api.put('/me/provider', {
    licenseNo: 'LIC-20418',
    licensePhotoUrl: await account.api.uploadPhoto('license'),
    city: 'Addis Ababa',
    addressText: 'Beside the post office',
    phone: '0116612345',
    homeService: false,
    ...fields,
  });
  return { ...account, provider };
}

/** The provider is open around the clock, with 30 min slots. */
export async function createVerifiedProvider(fields) {
  const account = await createPendingProvider(fields);
  const admin = await signInAsAdmin();
  await admin.api.patch(`/admin/providers/${account.provider.id}/status`, { status: 'verified' });
  const hours = [0, 1, 2, 3, 4, 5, 6].map(weekday => ({
    weekday,
    opens: '00:00',
    closes: '00:00',
    slotMinutes: 30,
  }));
  await account.api.put('/me/provider/hours', { hours });
  return account;
}
