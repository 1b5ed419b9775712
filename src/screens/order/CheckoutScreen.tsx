// PLACEHOLDER(orders)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function CheckoutScreen(): ReactElement {
  return <Screen header={<Header title="Checkout" />}>{null}</Screen>;
}
