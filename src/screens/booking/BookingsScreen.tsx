// PLACEHOLDER(bookings)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function BookingsScreen(): ReactElement {
  return <Screen header={<Header title="Bookings" />}>{null}</Screen>;
}
