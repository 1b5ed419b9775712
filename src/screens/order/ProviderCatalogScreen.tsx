import PackageOpen from 'lucide-react-native/icons/package-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { CatalogSearchBar, describeNoMatch } from '../../components/catalog/CatalogSearchBar';
import {
  Card,
  CardSkeleton,
  Header,
  PagedList,
  QueryContent,
  Screen,
} from '../../components/common';
import { CartButton } from '../../components/order/CartButton';
import { CatalogItemRow } from '../../components/order/CatalogItemRow';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useProviderCatalog } from '../../hooks/useProviderCatalog';
import type { ScreenProps } from '../../routes/types';
import { useGetProvider } from '../../services/api';
import { useAppSelector } from '../../store';
import { selectCartItemCount } from '../../store/cartSlice';
import { spacing } from '../../styles/theme';

const Gutter = styled.View`
  padding: ${spacing.gutter}px;
`;

export function ProviderCatalogScreen({
  navigation,
  route,
}: ScreenProps<'ProviderCatalog'>): ReactElement {
  const { providerId, isFromCart } = route.params;
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim() || undefined);
  const hasCart = useAppSelector(selectCartItemCount) > 0;
  const sellerQuery = useGetProvider(providerId);
  const itemsQuery = useProviderCatalog(providerId, { q });
  const refetchAll = (): Promise<unknown> =>
    Promise.all([sellerQuery.refetch(), itemsQuery.refetch()]);
  const skeleton = <CardSkeleton cardCount={5} bodyHeight={0} />;
  const noItems = {
    icon: PackageOpen,
    title: t('order.noItems.title'),
    message: t('order.noItems.message'),
    action: sellerQuery.data && {
      label: t('booking.shortcut.callSeller'),
      onPress: () => callPhone(sellerQuery.data.phone),
    },
  };
  return (
    <Screen
      isScrollable={false}
      query={itemsQuery}
      header={
        <Header title={sellerQuery.data?.name ?? t('common.tabs.catalog')}>
          <CatalogSearchBar text={text} onChangeText={setText} />
        </Header>
      }
      footer={hasCart && <CartButton onPress={isFromCart ? navigation.goBack : undefined} />}
    >
      <QueryContent
        query={{ ...sellerQuery, refetch: refetchAll }}
        skeleton={<Gutter>{skeleton}</Gutter>}
      >
        {seller => (
          <PagedList
            query={itemsQuery}
            skeleton={skeleton}
            empty={q ? describeNoMatch(t, () => setText('')) : noItems}
            // Android otherwise detaches a focused quantity field when the keyboard shrinks the list.
            removeClippedSubviews={false}
            renderItem={({ item }) => (
              <Card>
                <CatalogItemRow seller={seller} item={item} />
              </Card>
            )}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
