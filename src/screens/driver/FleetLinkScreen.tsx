// PLACEHOLDER(dispatch)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function FleetLinkScreen(): ReactElement {
  return <Screen header={<Header title="FleetLink" />}>{null}</Screen>;
}
