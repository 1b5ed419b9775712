import type { DrugResult, DrugResultPage, ProviderSummaryPage, Seller } from '../services/api';

export const RESULT_KINDS = ['providers', 'items'] as const;

export type ResultKind = (typeof RESULT_KINDS)[number];

/** Consecutive results of one seller, which share a card. */
export interface SellerStock {
  /** The first item's id: sorted by price, a seller can appear more than once. */
  id: string;
  seller: Seller;
  results: DrugResult[];
}

export type SellerStockPage = Omit<DrugResultPage, 'items'> & { items: SellerStock[] };

export function groupBySeller(results: DrugResult[]): SellerStock[] {
  const groups: SellerStock[] = [];
  for (const result of results) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.seller.id === result.provider.id) {
      lastGroup.results.push(result);
    } else {
      groups.push({ id: result.item.id, seller: result.provider, results: [result] });
    }
  }
  return groups;
}

/**
 * Lists the kinds that have something to show, best first: exact matches, then similar ones and suggestions.
 * Suggestions wait for providers, because the text can be a provider's name.
 */
export function rankResultKinds(
  providers?: ProviderSummaryPage,
  items?: SellerStockPage,
): ResultKind[] {
  const [firstProvider] = providers?.items ?? [];
  const hasStock = Boolean(items?.items.length);
  if (firstProvider && !firstProvider.isSimilarMatch) {
    return hasStock ? ['providers', 'items'] : ['providers'];
  }
  const providerKinds: ResultKind[] = firstProvider ? ['providers'] : [];
  if (hasStock) {
    return ['items', ...providerKinds];
  }
  return providers && items?.suggestions.length ? [...providerKinds, 'items'] : providerKinds;
}
