import type { TFunction } from 'i18next';
import type { Application } from '../../src/components/application/applicationSchema';
import {
  buildApplicant,
  buildDriverApplication,
  buildPendingRegistration,
  buildProviderApplication,
} from '../fake-api/fixtures/applications';
import { buildAppointment } from '../fake-api/fixtures/bookings';
import { buildUser } from '../fake-api/fixtures/users';
import type { AppSetup, Scenario } from './types';

function setUpFailedSubmission(application: Application): AppSetup {
  return {
    user: buildApplicant(application.role),
    storedState: { registration: { unsentApplication: application } },
    prepare: api => api.failOnce('POST /uploads', 500, 'internal'),
  };
}

function listPhotoSheetPresses(t: TFunction): string[] {
  return [t('common.next'), t('common.next'), t('auth.field.changePhoto')];
}

const providerSteps: AppSetup = {
  ...setUpFailedSubmission(buildProviderApplication()),
  route: ['ApplicationForm'],
};
const driverSteps: AppSetup = {
  ...setUpFailedSubmission(buildDriverApplication()),
  route: ['ApplicationForm'],
};
const emptySteps: AppSetup = { user: buildApplicant('provider'), route: ['ApplicationForm'] };
const providerEditor: AppSetup = { user: buildUser('provider'), route: ['EditProvider'] };

export const accountScenarios: Scenario[] = [
  { name: 'account/welcome' },
  { name: 'account/welcome-emergency', listPresses: t => [t('common.emergency.title')] },
  {
    name: 'account/welcome-awaiting-code',
    storedState: { registration: { pending: buildPendingRegistration() } },
  },
  { name: 'account/welcome-session-ended', storedState: { auth: { isSessionRevoked: true } } },
  {
    name: 'account/sign-in',
    route: ['SignIn'],
    getForm: t => ({
      submitLabel: t('auth.signIn.action'),
      values: { [t('common.phone')]: '0911234567', [t('auth.password')]: 'sample-password' },
    }),
  },
  {
    name: 'account/reset-request',
    route: ['RequestReset', { phone: '0911234567' }],
    getForm: t => ({ submitLabel: t('auth.reset.send') }),
  },
  {
    name: 'account/reset-confirm',
    route: ['ConfirmReset', { phone: '0911234567' }],
    getForm: t => ({
      submitLabel: t('auth.reset.submit'),
      values: { [t('auth.code.label')]: '482913', [t('auth.newPassword')]: 'another-password' },
    }),
  },
  {
    name: 'account/register',
    route: ['Register'],
    getForm: t => ({
      submitLabel: t('auth.register.submit'),
      values: {
        [t('auth.fullName')]: 'Hana Tesfaye',
        [t('common.phone')]: '0911234567',
        [t('auth.email')]: 'hana@example.com',
        [t('auth.password')]: 'sample-password',
      },
    }),
  },
  {
    name: 'account/register-errors',
    route: ['Register'],
    listPresses: t => [t('auth.register.submit')],
  },
  {
    name: 'account/register-provider',
    route: ['Register'],
    listPresses: t => [t('profile.role.provider')],
  },
  { name: 'account/verify', route: ['VerifyRegistration', buildPendingRegistration()] },
  { name: 'account/step-business', ...providerSteps },
  { name: 'account/step-category', ...emptySteps, listPresses: t => [t('common.choose')] },
  { name: 'account/step-location', ...providerSteps, listPresses: t => [t('common.next')] },
  {
    name: 'account/step-license',
    ...providerSteps,
    listPresses: t => [t('common.next'), t('common.next')],
  },
  {
    name: 'account/step-license-camera-denied',
    ...providerSteps,
    permissions: { camera: 'denied' },
    listPresses: t => [...listPhotoSheetPresses(t), t('photo.take')],
  },
  {
    name: 'account/step-license-photos-blocked',
    ...providerSteps,
    permissions: { photos: 'blocked' },
    listPresses: t => [...listPhotoSheetPresses(t), t('photo.choose')],
  },
  {
    name: 'account/step-license-camera',
    ...providerSteps,
    listPresses: t => [...listPhotoSheetPresses(t), t('photo.take')],
  },
  { name: 'account/step-vehicle', ...driverSteps },
  { name: 'account/step-work', ...driverSteps, listPresses: t => [t('common.next')] },
  { name: 'account/application-missing', user: buildApplicant('provider') },
  {
    name: 'account/application-sending',
    user: buildApplicant('provider'),
    storedState: { registration: { unsentApplication: buildProviderApplication() } },
    prepare(api) {
      api.routes['POST /uploads'] = () => new Promise(() => {});
    },
  },
  { name: 'account/application-failed', ...setUpFailedSubmission(buildProviderApplication()) },
  {
    name: 'account/application-pending',
    user: buildApplicant('provider', 'pending'),
  },
  {
    name: 'account/application-pending-bookings',
    user: buildApplicant('provider', 'pending'),
    prepare: api => api.state.bookings.push(buildAppointment({ id: 'open', viewer: 'provider' })),
  },
  { name: 'account/application-pending-driver', user: buildApplicant('driver', 'pending') },
  {
    name: 'account/application-rejected',
    user: buildApplicant('provider', 'rejected'),
  },
  {
    name: 'account/edit-provider',
    ...providerEditor,
    hasNetworkStates: true,
    getForm: t => ({
      submitLabel: t('common.save'),
      values: { [t('auth.field.businessName')]: 'Selam Pediatrics' },
    }),
  },
  {
    name: 'account/edit-provider-specialties',
    ...providerEditor,
    listPresses: t => [`${t('auth.field.specialties')}: ${t('category.specialty.pediatrics')}`],
  },
  {
    name: 'account/edit-provider-approval',
    ...providerEditor,
    listPresses: t => [t('auth.field.changePhoto'), t('photo.choose'), t('common.save')],
  },
  {
    name: 'account/edit-provider-rejected',
    user: buildApplicant('provider', 'rejected'),
    route: ['EditProvider'],
  },
  {
    name: 'account/edit-driver',
    user: buildUser('driver'),
    route: ['EditDriver'],
    hasNetworkStates: true,
    getForm: t => ({
      submitLabel: t('common.save'),
      values: { [t('auth.field.vehicle')]: 'White Suzuki Dzire' },
    }),
  },
];
