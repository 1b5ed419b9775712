// PLACEHOLDER(admin)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function SuspendedScreen(): ReactElement {
  return <Screen header={<Header title="Suspended" />}>{null}</Screen>;
}
