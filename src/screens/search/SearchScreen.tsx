import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SectionHeader } from '../../components/common';
import { CartButton } from '../../components/order/CartButton';
import { OriginPicker } from '../../components/search/OriginPicker';
import { SearchHeader } from '../../components/search/SearchHeader';
import { SearchResultView } from '../../components/search/SearchResultView';
import { SearchSheets } from '../../components/search/SearchSheets';
import { useSearch } from '../../hooks/useSearch';
import type { ScreenProps } from '../../routes/types';
import { useAppSelector } from '../../store';
import { selectCartItemCount } from '../../store/cartSlice';

export function SearchScreen({ route: { params } }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const search = useSearch(params?.category);
  const hasCart = useAppSelector(selectCartItemCount) > 0;
  return (
    <Screen
      header={<SearchHeader search={search} autoFocus={!params} />}
      query={search.origin ? search[search.kind] : undefined}
      isScrollable={!search.origin}
      footer={hasCart && <CartButton />}
    >
      {search.origin ? (
        <SearchResultView search={search} />
      ) : (
        <>
          <SectionHeader title={t('search.origin.title')} />
          <OriginPicker locatesOnMount />
        </>
      )}
      <SearchSheets search={search} />
    </Screen>
  );
}
