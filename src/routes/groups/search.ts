import { FavoritesScreen } from '../../screens/search/FavoritesScreen';
import { ProviderDetailScreen } from '../../screens/search/ProviderDetailScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import type { Category } from '../../services/api';
import type { ScreenGroup } from '../types';

export type SearchParams = {
  Search: { category: Category } | undefined;
  ProviderDetail: { providerId: string };
  Favorites: undefined;
};

export const searchScreens: ScreenGroup<SearchParams> = {
  Search: SearchScreen,
  ProviderDetail: ProviderDetailScreen,
  Favorites: FavoritesScreen,
};
