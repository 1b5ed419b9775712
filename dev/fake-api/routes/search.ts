import type {
  DrugResult,
  DrugResultPage,
  ProviderDetail,
  ProviderSummary,
} from '../../../src/services/api';
import { getRecord, matchesQuery, toPage } from '../records';
import type { FakeRequest, FakeRoutes } from '../types';

export interface SearchState {
  favoriteProviderIds: string[];
  /** Returned when no item's name contains the text. */
  drugSuggestions: string[];
}

const KM_PER_DEGREE = 111;

export function createSearchState(): SearchState {
  return { favoriteProviderIds: [], drugSuggestions: [] };
}

export function toProviderSummary(
  provider: ProviderDetail,
  { lat, lng }: FakeRequest['query'] = {},
): ProviderSummary {
  const distanceKm =
    Math.hypot(provider.lat - Number(lat), provider.lng - Number(lng)) * KM_PER_DEGREE;
  return {
    ...provider,
    distanceKm: lat === undefined ? undefined : Number(distanceKm.toFixed(1)),
    minPrice: provider.catalog.items.filter(item => item.kind === 'service').at(-1)?.price,
    instantConfirmation: provider.schedules.some(schedule => schedule.instantConfirmation),
  };
}

function listDrugResults(seller: ProviderDetail, query: FakeRequest['query']): DrugResult[] {
  return seller.catalog.items
    .filter(item => matchesQuery(item.name, query))
    .map(item => ({
      provider: toProviderSummary(seller, query),
      item,
      isGenericAlternative: false,
    }));
}

export const searchRoutes: FakeRoutes = {
  'GET /providers/search': ({ query }, state) =>
    toPage(
      state.providers
        .filter(({ category }) => !query.category || category === query.category)
        .filter(({ name, specialties }) => matchesQuery([name, ...specialties].join(' '), query))
        .map(provider => toProviderSummary(provider, query)),
    ),
  'GET /drugs/search': ({ query }, state): DrugResultPage => {
    const results = state.providers
      .filter(({ category }) => category === (query.category ?? 'pharmacy'))
      .flatMap(seller => listDrugResults(seller, query));
    return { ...toPage(results), suggestions: results.length === 0 ? state.drugSuggestions : [] };
  },
  'GET /providers/{id}': ({ id }, state) => getRecord(state.providers, id),
  'GET /me/favorites': (_, state) =>
    toPage(state.favoriteProviderIds.map(id => toProviderSummary(getRecord(state.providers, id)))),
  'PUT /me/favorites/{id}': ({ id }, state) => {
    state.favoriteProviderIds = [...new Set([id, ...state.favoriteProviderIds])];
  },
  'DELETE /me/favorites/{id}': ({ id }, state) => {
    state.favoriteProviderIds = state.favoriteProviderIds.filter(favoriteId => favoriteId !== id);
  },
};
