// PLACEHOLDER(admin)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function AuditLogScreen(): ReactElement {
  return <Screen header={<Header title="AuditLog" />}>{null}</Screen>;
}
