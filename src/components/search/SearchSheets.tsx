import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Search } from '../../hooks/useSearch';
import { type Category, DrugSort } from '../../services/api';
import { categories } from '../../utils/categories';
import { getSortLabelKey, RADIUS_OPTIONS_KM } from '../../utils/searchFilters';
import { OptionSheet, Sheet } from '../common';
import { CategoryGrid } from './CategoryGrid';
import { FilterSheet } from './FilterSheet';
import { OriginSheet } from './OriginPicker';

/** Renders the sheet that is open, if any. */
export function SearchSheets({ search }: { search: Search }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { filters, changeFilters, closeSheet } = search;

  function selectCategory(category?: Category): void {
    changeFilters({ category });
    closeSheet();
  }

  switch (search.openSheetName) {
    case 'filters':
      return <FilterSheet search={search} />;
    case 'origin':
      return <OriginSheet onClose={closeSheet} />;
    case 'category':
      return (
        <Sheet title={t('search.filters.category')} onClose={closeSheet}>
          <CategoryGrid
            categories={categories}
            onSelect={selectCategory}
            extraAction={{ label: t('search.filters.allServices'), onPress: selectCategory }}
          />
        </Sheet>
      );
    case 'radius':
      return (
        <OptionSheet
          title={t('search.filters.radius')}
          options={RADIUS_OPTIONS_KM.map(value => ({ value, label: formatDistance(value) }))}
          value={filters.radiusKm}
          onChange={radiusKm => changeFilters({ radiusKm })}
          onClose={closeSheet}
        />
      );
    case 'sort':
      return (
        <OptionSheet
          title={t('search.sort.title')}
          options={Object.values(DrugSort).map(value => ({
            value,
            label: t(getSortLabelKey(value, search.origin)),
          }))}
          value={filters.sort}
          onChange={sort => changeFilters({ sort })}
          onClose={closeSheet}
        />
      );
    case null:
      return null;
  }
}
