import { screen, waitFor } from '@testing-library/react-native';
import {
  buildApplicant,
  buildProviderApplication,
  REJECTION_REASON,
} from '../../../dev/fake-api/fixtures/applications';
import { buildAppointment } from '../../../dev/fake-api/fixtures/bookings';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { completeProviderSteps, openProviderLicenseStep } from '../../../test/applicationSteps';
import { fillField, getCurrentRoute, pressButton, renderApp } from '../../../test/renderApp';

async function renderFailedSubmission() {
  const app = await renderApp({
    user: buildApplicant('provider'),
    storedState: { registration: { unsentApplication: buildProviderApplication() } },
    prepare: api => api.failOnce('PUT /me/provider', 500, 'internal'),
  });
  await screen.findByText('Your application was not sent');
  return app;
}

it('retries a failed submission without uploading the photo again', async () => {
  const { api } = await renderFailedSubmission();

  await pressButton('Retry');

  await screen.findByText('Pending Verification');
  expect(api.listRequests('POST /uploads')).toHaveLength(1);
});

it('asks for the license photo again when the system has deleted it', async () => {
  const { services, restartApp } = await renderFailedSubmission();
  services.files.exists = async () => false;

  await restartApp();

  expect(await screen.findByText(/no longer on this phone/)).toBeVisible();
});

it('sends the corrections to a failed submission', async () => {
  const { api } = await renderFailedSubmission();
  await pressButton('Edit application');

  await fillField('Business name', 'Entoto Clinic');
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Send application');

  await screen.findByText('Pending Verification');
  expect(api.state.ownProvider.name).toBe('Entoto Clinic');
});

it('resumes an application that the device no longer has', async () => {
  await renderApp({ user: buildApplicant('provider') });

  await pressButton('Continue');
  await completeProviderSteps();
  await pressButton('Send application');

  expect(await screen.findByText('Pending Verification')).toBeVisible();
});

it('asks for a missing license photo', async () => {
  await renderApp({ user: buildApplicant('provider'), route: ['ApplicationForm'] });
  await openProviderLicenseStep();

  await pressButton('Send application');

  expect(screen.getByText('Add a photo of your license')).toBeVisible();
});

it('opens the dashboard when the approval event arrives', async () => {
  const { api, emitter } = await renderApp({ user: buildApplicant('provider', 'pending') });
  await screen.findByText('Pending Verification');

  api.state.user = buildUser('provider');
  await emitter.emit('account:updated', { userId: api.state.user.id });

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Requests'));
});

it('shows the reason of a rejection', async () => {
  await renderApp({ user: buildApplicant('driver', 'rejected') });

  expect(await screen.findByText(`Reason: ${REJECTION_REASON}`)).toBeVisible();
});

it('leads a pending provider to its open bookings', async () => {
  await renderApp({
    user: buildApplicant('provider', 'pending'),
    prepare: api => api.state.bookings.push(buildAppointment({ id: 'open', viewer: 'provider' })),
  });

  await pressButton(/Open bookings/);

  expect(getCurrentRoute()?.name).toBe('ProviderBookings');
});

it('offers Retry beside the stored status when the server fails', async () => {
  await renderApp({
    user: buildApplicant('provider', 'pending'),
    prepare: api => (api.networkMode = 'error'),
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Pending Verification')).toBeOnTheScreen();
});
