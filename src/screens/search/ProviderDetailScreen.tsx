import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton, Header, QueryContent, Screen, StateView } from '../../components/common';
import { ProviderAction } from '../../components/providerDetail/ProviderAction';
import { ProviderSections } from '../../components/providerDetail/ProviderSections';
import { FavoriteButton } from '../../components/search/FavoriteButton';
import { useUser } from '../../contexts/UserContext';
import type { ScreenProps } from '../../routes/types';
import { hasErrorCode, useGetProvider } from '../../services/api';

export function ProviderDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProviderDetail'>): ReactElement {
  const { t } = useTranslation();
  const { providerId } = route.params;
  const query = useGetProvider(providerId);
  const isOwnBusiness = useUser().provider?.id === providerId;
  const title = query.data ? t(`category.name.${query.data.category}`) : t('search.detail.title');
  // The cached page of a provider that has since been suspended must not stay on offer.
  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen header={<Header title={title} />}>
        <StateView
          icon={Store}
          title={t('search.detail.unavailable')}
          action={{
            label: t('booking.findProvider'),
            onPress: () => navigation.replace('Search'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <Header
          title={title}
          action={!isOwnBusiness && <FavoriteButton providerId={providerId} />}
        />
      }
      query={query}
      footer={query.data && !isOwnBusiness && <ProviderAction provider={query.data} />}
    >
      <QueryContent query={query} skeleton={<CardSkeleton cardCount={2} bodyHeight={140} />}>
        {provider => <ProviderSections provider={provider} isOwnBusiness={isOwnBusiness} />}
      </QueryContent>
    </Screen>
  );
}
