// PLACEHOLDER(bookings)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function DashboardScreen(): ReactElement {
  return <Screen header={<Header title="Dashboard" />}>{null}</Screen>;
}
