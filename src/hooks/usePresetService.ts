import { skipToken, useQuery } from '@tanstack/react-query';
import {
  type CatalogItem,
  listProviderCatalog,
  MAX_PAGE_SIZE,
  type ProviderDetail,
} from '../services/api';

async function findInLaterPages(
  provider: ProviderDetail,
  itemId: string,
): Promise<CatalogItem | null> {
  let cursor = provider.catalog.nextCursor;
  while (cursor) {
    const page = await listProviderCatalog(provider.id, { cursor, limit: MAX_PAGE_SIZE });
    const item = page.items.find(({ id }) => id === itemId);
    if (item) {
      return item;
    }
    cursor = page.nextCursor;
  }
  return null;
}

/** Resolves a route's serviceId. The service is undefined when it is gone or cannot be loaded. */
export function usePresetService(
  provider: ProviderDetail | undefined,
  serviceId: string | undefined,
): { service?: CatalogItem; isLoading: boolean } {
  const listedService = provider?.catalog.items.find(({ id }) => id === serviceId);
  const query = useQuery({
    queryKey: ['service', serviceId],
    queryFn:
      provider?.catalog.nextCursor && serviceId && !listedService
        ? () => findInLaterPages(provider, serviceId)
        : skipToken,
    gcTime: 0,
    staleTime: Infinity,
  });
  return {
    service: listedService ?? query.data ?? undefined,
    isLoading: query.isLoading && !query.isFetched,
  };
}
