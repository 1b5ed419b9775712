// PLACEHOLDER(search)
import type { ReactElement } from 'react';
import { Header, Screen } from '../../components/common';

export function FavoritesScreen(): ReactElement {
  return <Screen header={<Header title="Favorites" />}>{null}</Screen>;
}
