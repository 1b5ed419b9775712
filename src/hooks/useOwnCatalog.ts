import { useIsFocused } from '@react-navigation/native';
import { useAlerts } from '../contexts/AlertContext';
import type { CatalogItemPage, ListMyCatalogParams } from '../services/api';
import { createOwnCatalogRequest } from '../services/api/pagedRequests';
import { useInvalidatePaths } from './useInvalidatePaths';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

/** The paths whose responses change with the provider's own catalog. */
export const CATALOG_PATHS = [
  '/me/provider/catalog',
  '/me/provider/dashboard',
  '/providers',
  '/drugs',
];

export function useOwnCatalog(filter: ListMyCatalogParams): PagedQuery<CatalogItemPage> {
  return usePagedQuery({
    ...createOwnCatalogRequest(filter),
    // Accepting an order on another tab changes the stock, so each return to this one refetches it.
    enabled: useIsFocused(),
  });
}

/** Returns a function that confirms a write with message and refetches the catalog. */
export function useReportCatalogChange(): (message: string) => void {
  const { showToast } = useAlerts();
  const invalidatePaths = useInvalidatePaths();
  return message => {
    showToast(message);
    void invalidatePaths(CATALOG_PATHS);
  };
}
