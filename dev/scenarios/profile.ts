import type { TFunction } from 'i18next';
import { buildPharmacist, buildUser } from '../fake-api/fixtures/users';
import type { AppSetup, Press, Scenario } from './types';

const user = buildUser('client');
const account: AppSetup = { user, route: ['Account'] };
const family: AppSetup = { user, route: ['FamilyMembers'] };
const addresses: AppSetup = { user, route: ['Addresses'] };

function listEmailPresses(t: TFunction): Press[] {
  return [
    t('auth.email'),
    { label: t('profile.account.newEmail'), text: 'hana.tesfaye@example.com' },
    { label: t('profile.account.currentPassword'), text: 'sample-password' },
  ];
}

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
  {
    name: 'profile/account-name',
    ...account,
    listPresses: t => [t('auth.fullName')],
    getForm: t => ({ submitLabel: t('common.save') }),
  },
  {
    name: 'profile/account-email',
    ...account,
    listPresses: listEmailPresses,
    getForm: t => ({ submitLabel: t('auth.reset.send') }),
  },
  {
    name: 'profile/account-email-code',
    ...account,
    listPresses: t => [...listEmailPresses(t), t('auth.reset.send')],
  },
  {
    name: 'profile/account-email-discard',
    ...account,
    listPresses: t => [...listEmailPresses(t), t('common.close')],
  },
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
    name: 'profile/family-months',
    ...family,
    listPresses: t => [t('profile.family.add'), t('common.choose')],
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
    name: 'profile/delete-account-confirm',
    user,
    route: ['DeleteAccount'],
    listPresses: t => [
      { label: t('profile.account.currentPassword'), text: 'sample-password' },
      t('profile.deletion.submit'),
    ],
  },
  {
    name: 'profile/crash',
    ...family,
    prepare(api) {
      api.routes['GET /me/family-members'] = () => ({ items: [null], nextCursor: null });
    },
    expectedError: /TypeError.*null/,
  },
  {
    name: 'profile/suspended',
    user: buildUser('provider', { status: 'suspended', statusReason: 'Overcharging' }),
  },
];
