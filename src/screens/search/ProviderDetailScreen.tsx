// PLACEHOLDER(search)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function ProviderDetailScreen(): ReactElement {
  return <Screen header={<Header title="ProviderDetail" />}>{null}</Screen>;
}
