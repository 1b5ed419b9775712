import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProvider } from '../../contexts/UserContext';
import type { CatalogItem } from '../../services/api';
import { colors } from '../../styles/theme';
import { formatItemName } from '../../utils/orderLines';
import { AppText, Card, CategoryTile, Row, Stack, Tag } from '../common';
import { ItemPrice } from '../order/ItemPrice';
import { PrescriptionFlag } from '../order/PrescriptionFlag';

/** An item as its provider sees it. */
export function CatalogItemCard({
  item,
  onPress,
}: {
  item: CatalogItem;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { category } = useOwnProvider();
  return (
    <Card onPress={onPress}>
      <Row>
        {item.kind === 'service' && <CategoryTile category={category} />}
        <Stack $fill $gap={2}>
          <AppText preset="label">{formatItemName(item)}</AppText>
          <Row $spread $wrap $gap={4}>
            <ItemPrice item={item} />
            {item.active ? (
              <StockTag stock={item.stock} />
            ) : (
              <Tag tone="neutral" label={t('catalog.hidden')} />
            )}
          </Row>
          {item.prescriptionOnly && <PrescriptionFlag />}
        </Stack>
        <ChevronRight size={20} color={colors.textSecondary} />
      </Row>
    </Card>
  );
}

function StockTag({ stock }: Pick<CatalogItem, 'stock'>): ReactElement | null {
  const { t } = useTranslation();
  if (stock === null) {
    return null;
  }
  return stock > 0 ? (
    <Tag tone="primary" label={t('order.inStock', { stock })} />
  ) : (
    <Tag tone="failed" label={t('order.outOfStock')} />
  );
}
