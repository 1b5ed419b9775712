// PLACEHOLDER(bookings)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function ProviderBookingsScreen(): ReactElement {
  return <Screen header={<Header title="ProviderBookings" />}>{null}</Screen>;
}
