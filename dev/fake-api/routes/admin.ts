import type {
  AdminReport,
  AdminUser,
  AuditEntry,
  Driver,
  FareSettings,
  Provider,
  Report,
  ReportStatusUpdate,
  UserStatusUpdate,
  VerificationDecision,
} from '../../../src/services/api';
import {
  buildAuditEntries,
  buildPendingDriver,
  buildPendingProvider,
  toAdminUser,
} from '../fixtures/admin';
import { getInstantFromNow } from '../fixtures/time';
import { buildPharmacist, buildUser } from '../fixtures/users';
import { getRecord, matchesQuery, toPage, updateRecord } from '../records';
import type { FakeRequest, FakeRoutes } from '../types';

export interface AdminState {
  providerApplications: Provider[];
  driverApplications: Driver[];
  accounts: AdminUser[];
  auditEntries: AuditEntry[];
  fareSettings: FareSettings;
}

export function createAdminState(): AdminState {
  const oxygenPlant = buildPendingProvider({
    id: 'tana',
    category: 'oxygen_plant',
    name: 'Tana Oxygen',
    licenseNo: 'OXY-00731',
    city: 'Bahir Dar',
    addressText: 'Industrial zone, gate 2',
    submittedAt: getInstantFromNow(-40),
  });
  const suspendedDriver = buildUser('driver', {
    phone: '+251933456789',
    status: 'suspended',
    statusReason: 'Dangerous driving',
  });
  const users = [buildPharmacist(), suspendedDriver, buildUser('client'), buildUser('admin')];
  return {
    providerApplications: [buildPendingProvider(), oxygenPlant],
    driverApplications: [buildPendingDriver()],
    accounts: users.map(toAdminUser),
    auditEntries: buildAuditEntries(),
    fareSettings: { baseFare: '50', perKmRate: '15' },
  };
}

function toQueuePage(applications: (Provider | Driver)[]): unknown {
  const pending = applications.filter(({ status }) => status === 'pending');
  return { ...toPage(pending), totalCount: pending.length };
}

function toAdminReport(report: Report, accounts: AdminUser[]): AdminReport {
  return {
    report,
    reporter: getRecord(accounts, report.reporterId),
    subject: getRecord(accounts, report.providerId ? 'provider-user' : 'driver-user'),
  };
}

export const adminRoutes: FakeRoutes = {
  'GET /admin/providers': (_, state) => toQueuePage(state.providerApplications),
  'PATCH /admin/providers/{id}/status': ({ id, body }: FakeRequest<VerificationDecision>, state) =>
    updateRecord(state.providerApplications, id, { status: body.status }),
  'GET /admin/drivers': (_, state) => toQueuePage(state.driverApplications),
  'PATCH /admin/drivers/{id}/status': ({ id, body }: FakeRequest<VerificationDecision>, state) =>
    updateRecord(state.driverApplications, id, { status: body.status }),

  'GET /admin/reports': ({ query }, { reports, accounts }) => {
    const matches = reports.filter(({ status }) => status === query.status);
    return toPage(matches.map(report => toAdminReport(report, accounts)));
  },
  'PATCH /admin/reports/{id}/status': ({ id, body }: FakeRequest<ReportStatusUpdate>, state) =>
    updateRecord(state.reports, id, body),

  'GET /admin/users': ({ query }, { accounts }) =>
    toPage(accounts.filter(account => matchesQuery(Object.values(account).join(' '), query))),
  'PATCH /admin/users/{id}/status': ({ id, body }: FakeRequest<UserStatusUpdate>, state) =>
    updateRecord(state.accounts, id, { status: body.status, statusReason: body.reason }),
  'POST /admin/users/{id}/phone-release': ({ id }, state) =>
    updateRecord(state.accounts, id, { phone: null, status: 'suspended' }),

  'GET /admin/audit-log': (_, state) => toPage(state.auditEntries),
  'GET /admin/fare-settings': (_, state) => state.fareSettings,
  'PUT /admin/fare-settings': ({ body }: FakeRequest<FareSettings>, state) =>
    Object.assign(state.fareSettings, body),
};
