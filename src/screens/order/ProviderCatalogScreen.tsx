// PLACEHOLDER(orders)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function ProviderCatalogScreen(): ReactElement {
  return <Screen header={<Header title="ProviderCatalog" />}>{null}</Screen>;
}
