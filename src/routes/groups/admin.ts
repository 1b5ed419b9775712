import { AuditLogScreen } from '../../screens/admin/AuditLogScreen';
import { FareSettingsScreen } from '../../screens/admin/FareSettingsScreen';
import type { ScreenGroup } from '../types';

export type AdminParams = {
  AuditLog: undefined;
  FareSettings: undefined;
};

export const adminScreens: ScreenGroup<AdminParams> = {
  AuditLog: AuditLogScreen,
  FareSettings: FareSettingsScreen,
};
