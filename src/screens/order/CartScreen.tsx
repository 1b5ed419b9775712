// PLACEHOLDER(orders)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function CartScreen(): ReactElement {
  return <Screen header={<Header title="Cart" />}>{null}</Screen>;
}
