import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListFavorites } from '../../services/api';
import { SectionHeader } from '../common';
import { ProviderCard } from '../search/ProviderCard';

const MAX_FAVORITE_COUNT = 3;

/** Renders nothing until the user has a favorite. */
export function FavoriteProviders(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const providers = useListFavorites().data?.items.slice(0, MAX_FAVORITE_COUNT) ?? [];
  if (providers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('search.favorites.title')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Favorites') }}
      />
      {providers.map(provider => (
        <ProviderCard key={provider.id} provider={provider} />
      ))}
    </>
  );
}
