import { act, screen, waitFor } from '@testing-library/react-native';
import { fakePosition } from '../../../dev/fake-api/fakeDevice';
import {
  buildPendingRegistration,
  buildProviderApplication,
} from '../../../dev/fake-api/fixtures/applications';
import { completeDriverSteps, completeProviderSteps } from '../../../test/applicationSteps';
import {
  fillField,
  getCurrentRoute,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';

async function fillAccount(roleLabel: string) {
  await pressByRole('radio', roleLabel);
  await fillField('Full name', 'Hana Tesfaye');
  await fillField('Phone number', '0911234567');
  await fillField('Email', 'hana@example.com');
  await fillField('Password', 'correct horse');
}

async function renderFilledAccount(roleLabel: string) {
  const app = await renderApp({ route: ['Register'] });
  await fillAccount(roleLabel);
  return app;
}

function renderStoredProviderRegistration() {
  const registration = {
    pending: buildPendingRegistration(),
    unsentApplication: buildProviderApplication(),
  };
  return renderApp({ storedState: { registration } });
}

async function renderRegisteredProvider() {
  const app = await renderFilledAccount('Provider');
  await pressButton('Next');
  await completeProviderSteps();
  await pressButton('Create account');
  await screen.findByLabelText('Verification code');
  return app;
}

it('registers a client from one form', async () => {
  const { api } = await renderFilledAccount('Client');

  await pressButton('Create account');

  expect(api.listRequests('POST /auth/register')[0].body).toEqual({
    role: 'client',
    fullName: 'Hana Tesfaye',
    phone: '0911234567',
    email: 'hana@example.com',
    password: 'correct horse',
    language: 'en',
  });
});

it('asks before discarding typed details', async () => {
  await renderFilledAccount('Client');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('does not upload the license photo before verification', async () => {
  const { api } = await renderRegisteredProvider();

  expect(api.listRequests('POST /uploads')).toEqual([]);
});

it("sends a provider's application after verification", async () => {
  const { api } = await renderRegisteredProvider();

  await fillField('Verification code', '123456');

  await screen.findByText('Pending Verification');
  expect(api.listRequests('PUT /me/provider').map(request => request.body)).toMatchObject([
    {
      category: 'clinic',
      name: 'Sheger Clinic',
      phone: '0911234567',
      ...fakePosition,
      city: 'Addis Ababa',
      licenseNo: 'CL-20418',
      licensePhotoUrl: expect.stringMatching(/^\/uploads\//),
    },
  ]);
});

it('resumes a registration and its application after a restart', async () => {
  const { restartApp } = await renderRegisteredProvider();
  await act(() => jest.runOnlyPendingTimersAsync());

  await restartApp();
  await pressButton('Enter the code');
  await fillField('Verification code', '123456');

  expect(await screen.findByText('Pending Verification')).toBeVisible();
});

it('restores the account form when the email is corrected after a restart', async () => {
  await renderStoredProviderRegistration();
  await pressButton('Enter the code');

  await pressButton('Wrong email? Change it');

  expect(screen.getByRole('radio', { name: 'Provider' })).toBeChecked();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0911234567');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('hana@example.com');
});

it('registers a driver after an unverified registration as a provider', async () => {
  await renderStoredProviderRegistration();
  await pressButton('Register');
  await fillAccount('Driver');
  await pressButton('Next');
  await fillField('Make and color', 'White Toyota Vitz');
  await fillField('Plate number', 'AA 3-45678');
  await pressButton('Next');
  await pressButton('Next');

  await pressButton('Create account');

  expect(await screen.findByLabelText('Verification code')).toBeOnTheScreen();
});

it('returns to the phone field when the phone is taken', async () => {
  const { api } = await renderFilledAccount('Provider');
  api.failOnce('POST /auth/register', 409, 'phone_taken', { field: 'phone' });
  await pressButton('Next');
  await completeProviderSteps();

  await pressButton('Create account');

  expect(await screen.findByText(/already has an account/)).toBeVisible();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0911234567');
});

it('offers sign-in when the phone is taken', async () => {
  const { api } = await renderFilledAccount('Client');
  api.failOnce('POST /auth/register', 409, 'phone_taken', { field: 'phone' });
  await pressButton('Create account');
  await screen.findByText(/already has an account/);

  await pressButton('Sign in');

  expect(getCurrentRoute()).toMatchObject({ name: 'SignIn', params: { phone: '0911234567' } });
});

it('keeps an unfinished step after going back', async () => {
  await renderFilledAccount('Provider');
  await pressButton('Next');
  await fillField('Business name', 'Sheger');

  await pressButton('Back');
  await pressButton('Next');

  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Sheger');
});

it("sends a driver's request to join the chosen provider", async () => {
  const { api } = await renderFilledAccount('Driver');
  await pressButton('Next');
  await completeDriverSteps('Abay Pharmacy');
  await pressButton('Create account');

  await fillField('Verification code', '123456');

  await waitFor(() =>
    expect(api.listRequests('PUT /me/driver/fleet-link')[0]?.body).toEqual({
      providerId: 'pharmacy',
    }),
  );
});
