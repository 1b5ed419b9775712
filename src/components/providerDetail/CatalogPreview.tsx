import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProviderDetail } from '../../services/api';
import { SectionHeader } from '../common';
import { CatalogItemRow } from '../order/CatalogItemRow';
import { ItemCard, PREVIEW_ITEM_COUNT } from './ItemCard';

/** A seller's first items, with a link to its searchable catalog. */
export function CatalogPreview({ provider }: { provider: ProviderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('search.detail.catalog')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('ProviderCatalog', { providerId: provider.id }),
        }}
      />
      <ItemCard
        items={provider.catalog.items.slice(0, PREVIEW_ITEM_COUNT)}
        renderItem={item => <CatalogItemRow seller={provider} item={item} />}
      />
    </>
  );
}
