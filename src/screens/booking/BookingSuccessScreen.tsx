// PLACEHOLDER(bookings)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function BookingSuccessScreen(): ReactElement {
  return <Screen header={<Header title="BookingSuccess" />}>{null}</Screen>;
}
