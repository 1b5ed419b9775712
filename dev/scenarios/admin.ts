import type { AdminTabParams } from '../../src/routes/types';
import { buildPendingProvider } from '../fake-api/fixtures/admin';
import { buildUser } from '../fake-api/fixtures/users';
import type { AppSetup, Scenario } from './types';

const user = buildUser('admin');

function openTab(screen: keyof AdminTabParams): AppSetup {
  return { user, route: ['AdminTabs', { screen }] };
}

const longApplication = buildPendingProvider({
  category: 'pharma_wholesaler',
  name: 'Horn of Africa Pharmaceutical and Medical Equipment Import and Distribution PLC',
  licenseNo: 'EFDA/IMP/2019/000418/RENEWED',
  addressText: 'Nifas Silk Lafto, Woreda 12, behind the Jemo 1 condominiums, warehouse 14',
});

export const adminScenarios: Scenario[] = [
  { name: 'admin/verification', user, hasNetworkStates: true },
  {
    name: 'admin/verification-drivers',
    user,
    listPresses: t => [`${t('admin.verification.drivers')} (1)`],
  },
  { name: 'admin/verification-photo', user, listPresses: t => [t('admin.verification.photo')] },
  {
    name: 'admin/verification-reject',
    user,
    listPresses: t => [t('admin.verification.reject')],
    getForm: t => ({
      submitLabel: t('admin.verification.reject'),
      values: { [t('common.reason')]: 'The license photo is cut off' },
    }),
  },
  {
    name: 'admin/verification-long',
    user,
    prepare: api => (api.state.providerApplications = [longApplication]),
  },
  { name: 'admin/verification-empty', user, prepare: api => (api.state.providerApplications = []) },
  { name: 'admin/reports', ...openTab('Reports'), hasNetworkStates: true },
  {
    name: 'admin/reports-closed',
    ...openTab('Reports'),
    listPresses: t => [t('admin.reports.closed.tab')],
  },
  {
    name: 'admin/reports-suspend',
    ...openTab('Reports'),
    listPresses: t => [t('admin.suspension.suspend')],
  },
  { name: 'admin/reports-empty', ...openTab('Reports'), prepare: api => (api.state.reports = []) },
  { name: 'admin/accounts', ...openTab('Accounts'), hasNetworkStates: true },
  {
    name: 'admin/accounts-release-phone',
    ...openTab('Accounts'),
    listPresses: t => [t('admin.accounts.release')],
  },
  {
    name: 'admin/accounts-reinstate',
    ...openTab('Accounts'),
    listPresses: t => [t('admin.suspension.reinstate')],
  },
  {
    name: 'admin/accounts-empty',
    ...openTab('Accounts'),
    prepare: api => (api.state.accounts = []),
  },
  { name: 'admin/settings', ...openTab('Settings') },
  { name: 'admin/fare', user, route: ['FareSettings'], hasNetworkStates: true },
  {
    name: 'admin/fare-edit',
    user,
    route: ['FareSettings'],
    listPresses: t => [t('admin.fare.change')],
    getForm: t => ({ submitLabel: t('common.save') }),
  },
  { name: 'admin/audit-log', user, route: ['AuditLog'], hasNetworkStates: true },
  {
    name: 'admin/audit-log-empty',
    user,
    route: ['AuditLog'],
    prepare: api => (api.state.auditEntries = []),
  },
];
