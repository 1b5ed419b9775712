import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatalogItem } from '../../services/api';
import { AppText, Card, Divider } from '../common';

/** How many items a provider's page shows at first. */
export const PREVIEW_ITEM_COUNT = 5;

export function ItemCard({
  items,
  renderItem,
}: {
  items: CatalogItem[];
  renderItem(item: CatalogItem): ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {items.length === 0 && <AppText color="textSecondary">{t('search.detail.noItems')}</AppText>}
      {items.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
    </Card>
  );
}
