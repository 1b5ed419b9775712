import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { Search } from '../../hooks/useSearch';
import { spacing } from '../../styles/theme';
import { getSortLabelKey } from '../../utils/searchFilters';
import {
  BackButton,
  Chip,
  HeaderSurface,
  IconButton,
  Row,
  SearchField,
  Stack,
  TopTabs,
} from '../common';

const sheetChipProps = { role: 'button', trailingIcon: ChevronDown } as const;

export function SearchHeader({
  search,
  autoFocus,
}: {
  search: Search;
  autoFocus: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { category = 'pharmacy' } = search.filters;
  const kindOptions = [
    { value: 'providers' as const, label: t('search.results.providers') },
    {
      value: 'items' as const,
      label: t(category === 'pharmacy' ? 'search.results.drugs' : 'search.results.items'),
    },
  ];
  return (
    <HeaderSurface>
      <Row $gap={8} style={styles.fieldRow}>
        <BackButton />
        <Stack $fill>
          <SearchField
            autoFocus={autoFocus}
            fill="background"
            placeholder={t(
              search.filters.category === 'pharmacy' ? 'search.pharmacyField' : 'search.field',
            )}
            value={search.text}
            onChangeText={search.setText}
          />
        </Stack>
        <IconButton
          icon={SlidersHorizontal}
          fill="primaryTint"
          label={t('search.filters.title')}
          onPress={() => search.openSheet('filters')}
        />
      </Row>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <FilterChips search={search} />
      </ScrollView>
      {search.kinds.length > 1 && (
        <TopTabs options={kindOptions} value={search.kind} onChange={search.selectKind} />
      )}
    </HeaderSurface>
  );
}

function FilterChips({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { filters, changeFilters, openSheet, origin } = search;
  return (
    <>
      <Chip
        {...sheetChipProps}
        label={
          filters.category
            ? t(`category.group.${filters.category}`)
            : t('search.filters.allServices')
        }
        isSelected={filters.category !== undefined}
        onPress={() => openSheet('category')}
      />
      {origin && origin.kind !== 'city' && (
        <Chip
          {...sheetChipProps}
          isSelected
          label={formatDistance(filters.radiusKm)}
          onPress={() => openSheet('radius')}
        />
      )}
      <Chip
        label={t('search.filters.openNow')}
        isSelected={filters.openNow}
        onPress={() => changeFilters({ openNow: !filters.openNow })}
      />
      {search.kind === 'items' && (
        <Chip
          {...sheetChipProps}
          label={t(getSortLabelKey(filters.sort, origin))}
          isSelected={filters.sort === 'cheapest'}
          onPress={() => openSheet('sort')}
        />
      )}
      <Chip
        label={t('search.filters.homeService')}
        isSelected={filters.homeService}
        onPress={() => changeFilters({ homeService: !filters.homeService })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fieldRow: { paddingTop: 8, paddingLeft: 6, paddingRight: spacing.gutter },
  chips: { gap: 8, paddingVertical: 10, paddingHorizontal: spacing.gutter },
});
