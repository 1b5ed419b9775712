// PLACEHOLDER(rides)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function RequestRideScreen(): ReactElement {
  return <Screen header={<Header title="RequestRide" />}>{null}</Screen>;
}
