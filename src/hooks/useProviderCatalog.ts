import {
  type CatalogItem,
  getListProviderCatalogQueryKey,
  listProviderCatalog,
  type Page,
} from '../services/api';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

/** Reads a provider's active items, or only those that match the search text q. */
export function useProviderCatalog(
  providerId: string,
  { q, enabled }: { q?: string; enabled?: boolean },
): PagedQuery<Page<CatalogItem>> {
  return usePagedQuery({
    queryKey: getListProviderCatalogQueryKey(providerId, { q }),
    fetchPage: (cursor, signal) =>
      listProviderCatalog(providerId, { q, cursor }, undefined, signal),
    enabled,
  });
}
