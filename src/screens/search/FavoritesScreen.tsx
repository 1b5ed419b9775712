import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { contentStyle, Header, QueryContent, Screen, StateView } from '../../components/common';
import { BookAgainSection } from '../../components/home/BookAgainSection';
import { FavoriteButton } from '../../components/search/FavoriteButton';
import { ProviderCard } from '../../components/search/ProviderCard';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScreenProps } from '../../routes/types';
import { useListFavorites } from '../../services/api';

export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>): ReactElement {
  const { t } = useTranslation();
  const query = useListFavorites();
  const refreshControl = useRefreshControl(query.refetch);
  const emptyState = (
    <StateView
      icon={Heart}
      title={t('search.favorites.empty')}
      message={t('search.favorites.emptyHint')}
      action={{ label: t('booking.findProvider'), onPress: () => navigation.navigate('Search') }}
    />
  );
  return (
    <Screen
      header={<Header title={t('search.favorites.title')} />}
      query={query}
      isScrollable={false}
    >
      <FlatList
        data={query.data?.items}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        renderItem={({ item }) => (
          <ProviderCard provider={item} action={<FavoriteButton providerId={item.id} />} />
        )}
        ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
        ListFooterComponent={BookAgainSection}
      />
    </Screen>
  );
}
