// PLACEHOLDER(accounts)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function RegisterScreen(): ReactElement {
  return <Screen header={<Header title="Register" />}>{null}</Screen>;
}
