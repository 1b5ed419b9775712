// PLACEHOLDER(rides)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function RideTrackingScreen(): ReactElement {
  return <Screen header={<Header title="RideTracking" />}>{null}</Screen>;
}
