// PLACEHOLDER(admin)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function AccountScreen(): ReactElement {
  return <Screen header={<Header title="Account" />}>{null}</Screen>;
}
