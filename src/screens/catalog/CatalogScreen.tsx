// PLACEHOLDER(orders)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function CatalogScreen(): ReactElement {
  return <Screen header={<Header title="Catalog" />}>{null}</Screen>;
}
