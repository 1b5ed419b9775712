import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Search } from '../../hooks/useSearch';
import { useAppDispatch } from '../../store';
import { preferencesChanged } from '../../store/preferencesSlice';
import { findWiderSearch } from '../../utils/searchFilters';
import type { LabeledAction, StateViewProps } from '../common';

/** Describes a search without results. Its action widens the radius, or changes the origin when it cannot. */
export function useEmptySearchState(search: Search): StateViewProps & { action: LabeledAction } {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const dispatch = useAppDispatch();
  const widerSearch = search.origin && findWiderSearch(search.filters, search.origin);
  const state = { icon: SearchX, message: search.searchedText && t('search.empty.hint') };
  if (!widerSearch) {
    return {
      ...state,
      title: t('search.empty.providers'),
      action: { label: t('search.empty.changeOrigin'), onPress: () => search.openSheet('origin') },
    };
  }
  const { origin, radiusKm } = widerSearch;
  return {
    ...state,
    title: t('search.empty.providersInRadius'),
    action: {
      label: t('search.empty.widen', { distance: formatDistance(radiusKm) }),
      onPress() {
        dispatch(preferencesChanged({ searchOrigin: origin }));
        search.changeFilters({ radiusKm });
      },
    },
  };
}
