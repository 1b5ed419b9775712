// PLACEHOLDER(accounts)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function EditProviderScreen(): ReactElement {
  return <Screen header={<Header title="EditProvider" />}>{null}</Screen>;
}
