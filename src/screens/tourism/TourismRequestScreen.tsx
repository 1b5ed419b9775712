// PLACEHOLDER(bookings)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function TourismRequestScreen(): ReactElement {
  return <Screen header={<Header title="TourismRequest" />}>{null}</Screen>;
}
