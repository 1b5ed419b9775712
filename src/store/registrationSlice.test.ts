import {
  buildApplicant,
  buildPendingRegistration,
  buildProviderApplication,
} from '../../dev/fake-api/fixtures/applications';
import { signedOut, userLoaded } from './authSlice';
import { registrationSlice } from './registrationSlice';

const state = {
  pending: buildPendingRegistration(),
  unsentApplication: buildProviderApplication(),
};

it('keeps the application for the account that registered', () => {
  const actualState = registrationSlice.reducer(state, userLoaded(buildApplicant('provider')));

  expect(actualState).toEqual({ ...state, pending: null });
});

it.each([
  [
    'another provider signs in',
    userLoaded({ ...buildApplicant('provider'), phone: '+251922000000' }),
  ],
  ['the account has another role', userLoaded(buildApplicant('driver'))],
  ['an admin has already decided', userLoaded(buildApplicant('provider', 'rejected'))],
  ['the user signs out', signedOut()],
])('drops the application when %s', (_name, action) => {
  expect(registrationSlice.reducer(state, action).unsentApplication).toBeNull();
});
