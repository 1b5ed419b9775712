import { AuditLogScreen } from '../../screens/admin/AuditLogScreen';
import type { ScreenGroup } from '../types';

export type AdminParams = {
  AuditLog: undefined;
};

export const adminScreens: ScreenGroup<AdminParams> = {
  AuditLog: AuditLogScreen,
};
