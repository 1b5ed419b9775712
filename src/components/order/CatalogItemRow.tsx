// PLACEHOLDER(orders)
import type { CatalogItem, Seller } from '../../services/api';

export function CatalogItemRow(_props: {
  seller: Pick<Seller, 'id' | 'name' | 'category'>;
  item: CatalogItem;
}): null {
  return null;
}
