// PLACEHOLDER(accounts)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function EditDriverScreen(): ReactElement {
  return <Screen header={<Header title="EditDriver" />}>{null}</Screen>;
}
