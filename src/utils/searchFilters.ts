import type { Category, DrugSort, SearchProvidersParams } from '../services/api';
import type { SearchOrigin } from '../store/preferencesSlice';
import { findCityArea } from './areas';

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

/** A typed city has no radius. Widening it searches this far around its bundled position. */
const AROUND_CITY_RADIUS_KM = 25;

/** Returns undefined at the largest radius, and for a typed city that is not among the bundled areas. */
export function findWiderSearch(
  filters: SearchFilters,
  origin: SearchOrigin,
): { origin: SearchOrigin; radiusKm: number } | undefined {
  if (origin.kind === 'city') {
    const area = findCityArea(origin.city);
    return (
      area && {
        origin: { kind: 'area', position: { lat: area.lat, lng: area.lng } },
        radiusKm: AROUND_CITY_RADIUS_KM,
      }
    );
  }
  const radiusKm = RADIUS_OPTIONS_KM.find(option => option > filters.radiusKm);
  return radiusKm ? { origin, radiusKm } : undefined;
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
