// PLACEHOLDER(admin)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function ReportsScreen(): ReactElement {
  return <Screen header={<Header title="Reports" />}>{null}</Screen>;
}
