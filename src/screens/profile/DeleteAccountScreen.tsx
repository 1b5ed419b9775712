// PLACEHOLDER(admin)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function DeleteAccountScreen(): ReactElement {
  return <Screen header={<Header title="DeleteAccount" />}>{null}</Screen>;
}
