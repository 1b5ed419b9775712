import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Search } from '../../hooks/useSearch';
import { sizes, spacing } from '../../styles/theme';
import { getSortLabelKey } from '../../utils/searchFilters';
import { AppText, contentStyle, Notice, PagedList, Row, SectionHeader, Stack } from '../common';
import { DrugSuggestions } from './DrugSuggestions';
import { OriginButton } from './OriginButton';
import { ProviderCard } from './ProviderCard';
import { SellerCard } from './SellerCard';
import { useEmptySearchState } from './useEmptySearchState';

const listProps = {
  keyboardDismissMode: 'on-drag',
  // The last card scrolls clear of the floating Map button.
  contentContainerStyle: { ...contentStyle, paddingBottom: sizes.control + 2 * spacing.gutter },
} as const;

export function ResultList({ search }: { search: Search }): ReactElement {
  return search.kind === 'providers' ? (
    <ProviderList search={search} />
  ) : (
    <ItemList search={search} />
  );
}

function ProviderList({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const firstSimilarMatch = search.providers.data?.pages
    .flatMap(page => page.items)
    .find(provider => provider.isSimilarMatch);
  return (
    <PagedList
      {...listProps}
      query={search.providers}
      empty={useEmptySearchState(search)}
      ListHeaderComponent={
        <ListCaption search={search} text={t(getSortLabelKey('closest', search.origin))} />
      }
      renderItem={({ item }) => (
        <Stack>
          {item === firstSimilarMatch && <SectionHeader title={t('search.results.similar')} />}
          <ProviderCard provider={item} />
        </Stack>
      )}
    />
  );
}

function ItemList({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const emptyState = useEmptySearchState(search);
  const { items: sellers = [], suggestions = [] } = search.items.data?.pages[0] ?? {};
  if (suggestions.length > 0) {
    return (
      <DrugSuggestions
        text={search.searchedText}
        suggestions={suggestions}
        widenAction={emptyState.action}
        onSelect={search.setText}
      />
    );
  }
  const results = sellers.flatMap(seller => seller.results);
  const needsPrescription =
    results.length > 0 && results.every(({ item }) => item.prescriptionOnly);
  return (
    <PagedList
      {...listProps}
      query={search.items}
      empty={emptyState}
      // Android otherwise detaches a focused quantity field when the keyboard shrinks the list.
      removeClippedSubviews={false}
      ListHeaderComponent={
        <Stack>
          <ListCaption search={search} text={t('search.results.inStock')} />
          {needsPrescription && (
            <Notice tone="waiting" icon={FileText} message={t('search.drugs.prescriptionNeeded')} />
          )}
        </Stack>
      }
      renderItem={({ item }) => <SellerCard seller={item.seller} results={item.results} />}
    />
  );
}

function ListCaption({ search, text }: { search: Search; text: string }): ReactElement {
  return (
    <Row $spread $wrap $gap={4}>
      <AppText color="textSecondary">{text}</AppText>
      <OriginButton color="primary" onPress={() => search.openSheet('origin')} />
    </Row>
  );
}
