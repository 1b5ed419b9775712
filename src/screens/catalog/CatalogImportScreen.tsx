// PLACEHOLDER(orders)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function CatalogImportScreen(): ReactElement {
  return <Screen header={<Header title="CatalogImport" />}>{null}</Screen>;
}
