import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useProviderCatalog } from '../../hooks/useProviderCatalog';
import type { CatalogItem, ProviderDetail } from '../../services/api';
import { colors, sizes } from '../../styles/theme';
import { AppText, Button, ErrorNotice, Row, SectionHeader, Stack, Touchable } from '../common';
import { ItemPrice } from '../order/ItemPrice';
import { ItemCard, PREVIEW_ITEM_COUNT } from './ItemCard';

// The negative margin keeps the 44 dp touch target from widening the card's gaps.
const ServiceButton = styled(Touchable)`
  justify-content: center;
  min-height: ${sizes.touchTarget}px;
  margin: -8px 0px;
`;

/** Services with their prices. While isBookable, each opens the booking form. */
export function ServicePriceList({
  provider,
  isBookable,
}: {
  provider: ProviderDetail;
  isBookable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useProviderCatalog(provider.id, {
    enabled: isExpanded && provider.catalog.nextCursor !== null,
  });
  const loadedServices = query.data?.pages.flatMap(page => page.items) ?? provider.catalog.items;
  const hasMore = isExpanded
    ? query.isLoading || query.hasNextPage
    : loadedServices.length > PREVIEW_ITEM_COUNT;

  function renderService(service: CatalogItem): ReactElement {
    const row = (
      <Row $gap={8}>
        <Stack $fill>
          <AppText preset="label">{service.name}</AppText>
        </Stack>
        <ItemPrice item={service} />
        {isBookable && <ChevronRight size={18} color={colors.textSecondary} />}
      </Row>
    );
    const bookService = (): void =>
      navigation.navigate('BookAppointment', { providerId: provider.id, serviceId: service.id });
    return isBookable ? <ServiceButton onPress={bookService}>{row}</ServiceButton> : row;
  }

  return (
    <>
      <SectionHeader title={t('search.detail.services')} />
      <ItemCard
        items={isExpanded ? loadedServices : provider.catalog.items.slice(0, PREVIEW_ITEM_COUNT)}
        renderItem={renderService}
      />
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      {hasMore && (
        <Button
          isCompact
          variant="text"
          label={t('appointment.moreServices')}
          isBusy={query.isFetching}
          onPress={isExpanded ? query.fetchNextPage : () => setIsExpanded(true)}
        />
      )}
    </>
  );
}
