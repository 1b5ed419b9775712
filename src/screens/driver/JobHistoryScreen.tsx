// PLACEHOLDER(dispatch)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function JobHistoryScreen(): ReactElement {
  return <Screen header={<Header title="JobHistory" />}>{null}</Screen>;
}
