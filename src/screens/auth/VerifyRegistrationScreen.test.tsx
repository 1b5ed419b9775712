import { act, screen } from '@testing-library/react-native';
import { buildPendingRegistration } from '../../../dev/fake-api/fixtures/applications';
import { fillField, getCurrentRoute, pressButton, renderApp } from '../../../test/renderApp';

const renderCodeScreen = () =>
  renderApp({ route: ['VerifyRegistration', buildPendingRegistration()] });

it.each(['123456', '123 456', 'Valid for 10 minutes: 123456'])(
  'submits the code in "%s" at once',
  async text => {
    const { api } = await renderCodeScreen();

    await fillField('Verification code', text);

    expect(api.listRequests('POST /auth/verify')[0].body).toEqual({
      registrationId: 'registration',
      code: '123456',
    });
  },
);

it('replaces a refused code with the one that is pasted after it', async () => {
  const { api } = await renderCodeScreen();
  api.failOnce('POST /auth/verify', 400, 'invalid_code');
  await fillField('Verification code', '111111');
  await screen.findByText(/This code is incorrect/);

  await fillField('Verification code', '111111654321');

  expect(api.listRequests('POST /auth/verify').at(-1).body.code).toBe('654321');
});

it('asks for the missing digits of an incomplete code', async () => {
  await renderCodeScreen();
  await fillField('Verification code', '123');

  await pressButton('Confirm');

  expect(screen.getByText('Enter all 6 digits')).toBeVisible();
});

it('offers no new code at first', async () => {
  await renderCodeScreen();

  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

it('sends a new code after 60 s', async () => {
  const { api } = await renderCodeScreen();

  await act(() => jest.advanceTimersByTimeAsync(61_000));
  await pressButton('Send a new code');

  expect(api.listRequests('POST /auth/resend')).toHaveLength(1);
});

it('leads to sign-in when the registration is already verified', async () => {
  const { api } = await renderCodeScreen();
  api.failOnce('POST /auth/verify', 400, 'registration_expired');
  await fillField('Verification code', '123456');
  await screen.findByText(/already complete/);

  await pressButton('Sign in');

  expect(getCurrentRoute()).toMatchObject({ name: 'SignIn', params: { phone: '0911234567' } });
});
