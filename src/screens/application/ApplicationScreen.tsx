// PLACEHOLDER(accounts)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function ApplicationScreen(): ReactElement {
  return <Screen header={<Header title="Application" />}>{null}</Screen>;
}
