import { buildPharmacist, buildUser } from '../fake-api/fixtures/users';
import type { AppSetup, Scenario } from './types';

const user = buildUser('client');
const account: AppSetup = { user, route: ['Account'] };
const family: AppSetup = { user, route: ['FamilyMembers'] };
const addresses: AppSetup = { user, route: ['Addresses'] };

export const profileScenarios: Scenario[] = [
  { name: 'profile/client', user, route: ['ClientTabs', { screen: 'Profile' }] },
  {
    name: 'profile/provider',
    user: buildPharmacist(),
    route: ['ProviderTabs', { screen: 'Profile' }],
  },
  {
    name: 'profile/driver',
    user: buildUser('driver'),
    route: ['DriverTabs', { screen: 'Profile' }],
  },
  {
    name: 'profile/sign-out',
    user,
    route: ['ClientTabs', { screen: 'Profile' }],
    listPresses: t => [t('profile.signOut.action')],
  },
  { name: 'profile/account', ...account },
  { name: 'profile/account-name', ...account, listPresses: t => [t('auth.fullName')] },
  { name: 'profile/account-email', ...account, listPresses: t => [t('auth.email')] },
  {
    name: 'profile/account-password',
    ...account,
    listPresses: t => [t('profile.account.changePassword')],
    getForm: t => ({
      submitLabel: t('common.save'),
      values: {
        [t('profile.account.currentPassword')]: 'sample-password',
        [t('auth.newPassword')]: 'another-password',
      },
    }),
  },
  { name: 'profile/preferences', user, route: ['Preferences'] },
  { name: 'profile/family', ...family, hasNetworkStates: true },
  { name: 'profile/family-empty', ...family, prepare: api => (api.state.familyMembers = []) },
  {
    name: 'profile/family-edit',
    ...family,
    listPresses: t => [`${t('common.edit')}: Naol Tesfaye`],
    getForm: t => ({ submitLabel: t('common.save') }),
  },
  {
    name: 'profile/family-invalid',
    ...family,
    listPresses: t => [t('profile.family.add'), t('common.save')],
  },
  {
    name: 'profile/family-delete',
    ...family,
    listPresses: t => [`${t('common.delete')}: Naol Tesfaye`],
  },
  { name: 'profile/addresses', ...addresses, hasNetworkStates: true },
  { name: 'profile/addresses-empty', ...addresses, prepare: api => (api.state.addresses = []) },
  {
    name: 'profile/addresses-edit',
    ...addresses,
    listPresses: t => [`${t('common.edit')}: Home`],
    getForm: t => ({ submitLabel: t('common.save') }),
  },
  { name: 'profile/privacy', user, route: ['Privacy'] },
  { name: 'profile/delete-account', user, route: ['DeleteAccount'] },
  {
    name: 'profile/suspended',
    user: buildUser('provider', { status: 'suspended', statusReason: 'Overcharging' }),
  },
];
