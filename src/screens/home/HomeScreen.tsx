// PLACEHOLDER(search)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function HomeScreen(): ReactElement {
  return <Screen header={<Header title="Home" />}>{null}</Screen>;
}
