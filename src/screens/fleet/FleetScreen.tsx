// PLACEHOLDER(dispatch)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function FleetScreen(): ReactElement {
  return <Screen header={<Header title="Fleet" />}>{null}</Screen>;
}
