import {
  getSearchDrugsQueryKey,
  getSearchProvidersQueryKey,
  type ProviderSummaryPage,
  searchDrugs,
  searchProviders,
} from '../services/api';
import type { SearchOrigin } from '../store/preferencesSlice';
import { bookingKindByCategory } from '../utils/categories';
import { buildSearchParams, type SearchFilters } from '../utils/searchFilters';
import {
  groupBySeller,
  rankResultKinds,
  RESULT_KINDS,
  type ResultKind,
  type SellerStockPage,
} from '../utils/searchResults';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

/** One letter matches too much of the stock to be useful. */
const MIN_ITEM_TEXT_LENGTH = 2;

interface SearchQueries {
  providers: PagedQuery<ProviderSummaryPage>;
  items: PagedQuery<SellerStockPage>;
}

export interface SearchResults extends SearchQueries {
  /** The kinds to offer, best first. It is never empty. */
  kinds: ResultKind[];
}

function listOfferedKinds(queries: SearchQueries): ResultKind[] {
  const { providers, items } = queries;
  const rankedKinds = rankResultKinds(providers.data?.pages[0], items.data?.pages[0]);
  if (rankedKinds.length === 0) {
    // "Nothing found" is only true once both searches have answered.
    const isItemSearchUnanswered = items.isLoading || items.isLoadingError;
    return [providers.data && isItemSearchUnanswered ? 'items' : 'providers'];
  }
  // A failed search has a tab for its Retry. Unlike isError, errorUpdateCount keeps that tab during the retry.
  const failedKinds = RESULT_KINDS.filter(
    kind => !queries[kind].data && queries[kind].errorUpdateCount > 0,
  );
  return [...rankedKinds, ...failedKinds];
}

/** Searches providers and stock in parallel. Sends nothing without an origin. */
export function useSearchResults(
  text: string,
  filters: SearchFilters,
  origin: SearchOrigin | null,
): SearchResults {
  const providerParams = {
    ...(origin && buildSearchParams(filters, origin)),
    q: text || undefined,
  };
  const providers = usePagedQuery({
    queryKey: getSearchProvidersQueryKey(providerParams),
    fetchPage: (cursor, signal) =>
      searchProviders({ ...providerParams, cursor }, undefined, signal),
    enabled: origin !== null,
  });

  const itemParams = { ...providerParams, q: text, sort: filters.sort };
  const sellsItems = !filters.category || bookingKindByCategory[filters.category] === 'order';
  const items = usePagedQuery({
    queryKey: getSearchDrugsQueryKey(itemParams),
    async fetchPage(cursor, signal): Promise<SellerStockPage> {
      const page = await searchDrugs({ ...itemParams, cursor }, undefined, signal);
      return { ...page, items: groupBySeller(page.items) };
    },
    enabled: origin !== null && sellsItems && text.length >= MIN_ITEM_TEXT_LENGTH,
  });

  return { providers, items, kinds: listOfferedKinds({ providers, items }) };
}
