import type { Category, DrugSort, SearchProvidersParams } from '../services/api';
import type { SearchOrigin } from '../store/preferencesSlice';

export interface SearchFilters {
  category: Category | undefined;
  radiusKm: number;
  openNow: boolean;
  homeService: boolean;
  /** Orders items only; providers are always listed closest first. */
  sort: DrugSort;
}

export const RADIUS_OPTIONS_KM = [1, 5, 10, 25, 50];

export const DEFAULT_FILTERS: SearchFilters = {
  category: undefined,
  radiusKm: 10,
  openNow: false,
  homeService: false,
  sort: 'closest',
};

/** Returns undefined at the largest radius, and for a city, which has none. */
export function findWiderRadiusKm(
  filters: SearchFilters,
  origin: SearchOrigin,
): number | undefined {
  return origin.kind === 'city'
    ? undefined
    : RADIUS_OPTIONS_KM.find(radiusKm => radiusKm > filters.radiusKm);
}

/** Returns the parameters that provider search and item search share. */
export function buildSearchParams(
  { category, radiusKm, openNow, homeService }: SearchFilters,
  origin: SearchOrigin,
): SearchProvidersParams {
  const area = origin.kind === 'city' ? { city: origin.city } : { ...origin.position, radiusKm };
  return { ...area, category, openNow, homeService };
}

/** A city has no distances, so the server orders its results by name instead. */
export function getSortLabelKey(
  sort: DrugSort,
  origin: SearchOrigin | null,
): `search.sort.${DrugSort | 'name'}` {
  return sort === 'closest' && origin?.kind === 'city' ? 'search.sort.name' : `search.sort.${sort}`;
}
