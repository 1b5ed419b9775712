// PLACEHOLDER(search)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function SearchScreen(): ReactElement {
  return <Screen header={<Header title="Search" />}>{null}</Screen>;
}
