// PLACEHOLDER(rides)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function AmbulanceRequestScreen(): ReactElement {
  return <Screen header={<Header title="AmbulanceRequest" />}>{null}</Screen>;
}
