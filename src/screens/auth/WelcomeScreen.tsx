// PLACEHOLDER(accounts)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function WelcomeScreen(): ReactElement {
  return <Screen header={<Header title="Welcome" />}>{null}</Screen>;
}
