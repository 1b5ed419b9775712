// PLACEHOLDER(bookings)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function BookingDetailScreen(): ReactElement {
  return <Screen header={<Header title="BookingDetail" />}>{null}</Screen>;
}
