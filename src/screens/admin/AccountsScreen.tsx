// PLACEHOLDER(admin)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function AccountsScreen(): ReactElement {
  return <Screen header={<Header title="Accounts" />}>{null}</Screen>;
}
