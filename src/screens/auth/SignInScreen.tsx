// PLACEHOLDER(accounts)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function SignInScreen(): ReactElement {
  return <Screen header={<Header title="SignIn" />}>{null}</Screen>;
}
