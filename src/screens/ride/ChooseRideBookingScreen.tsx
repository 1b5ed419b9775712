// PLACEHOLDER(rides)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function ChooseRideBookingScreen(): ReactElement {
  return <Screen header={<Header title="ChooseRideBooking" />}>{null}</Screen>;
}
