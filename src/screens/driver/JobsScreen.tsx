// PLACEHOLDER(dispatch)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function JobsScreen(): ReactElement {
  return <Screen header={<Header title="Jobs" />}>{null}</Screen>;
}
