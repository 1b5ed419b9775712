import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useUser } from '../../contexts/UserContext';
import { useFormatter } from '../../hooks/useFormatter';
import type { CatalogItem } from '../../services/api';
import { useAppSelector } from '../../store';
import { type CartSeller, selectCartQuantity } from '../../store/cartSlice';
import { formatItemName, toOrderLine } from '../../utils/orderLines';
import { AppText, Button, PopIn, Row, Stack } from '../common';
import { ItemPrice } from './ItemPrice';
import { PrescriptionFlag } from './PrescriptionFlag';
import { QuantityStepper } from './QuantityStepper';
import { ShortageNotice } from './ShortageNotice';
import { useSetCartLine } from './useSetCartLine';

// With less room than flex-basis, the quantity control moves to its own line.
const PriceAndStock = styled.View`
  flex: 1 1 112px;
`;

const StepperSlot = styled(PopIn)`
  margin-left: auto;
`;

interface CatalogItemRowProps {
  seller: CartSeller;
  item: CatalogItem;
}

/** An item that the user can put in the cart. The caller draws the card around it. */
export function CatalogItemRow({ seller, item }: CatalogItemRowProps): ReactElement {
  const { t } = useTranslation();
  const setCartLine = useSetCartLine(seller);
  const quantity = useAppSelector(state => selectCartQuantity(state, item.id));
  const [isOverStock, setIsOverStock] = useState(false);
  const stock = item.stock ?? Infinity;
  const canAdd = useUser().provider?.id !== seller.id && stock > 0;
  const name = formatItemName(item);

  function changeQuantity(requestedQuantity: number): void {
    setIsOverStock(requestedQuantity > stock);
    void setCartLine(toOrderLine(item, Math.min(requestedQuantity, stock)));
  }

  return (
    <Stack $gap={6}>
      <Stack $gap={0}>
        <AppText preset="label">{name}</AppText>
        {item.prescriptionOnly && <PrescriptionFlag />}
      </Stack>
      <Row $wrap $gap={8}>
        <PriceAndStock>
          <ItemPrice item={item} />
          {item.stock !== null && <StockAge item={item} />}
        </PriceAndStock>
        {quantity > 0 && (
          <StepperSlot>
            <QuantityStepper itemName={name} quantity={quantity} onChange={changeQuantity} />
          </StepperSlot>
        )}
        {quantity === 0 && canAdd && (
          <Button
            isCompact
            variant="outline"
            icon={Plus}
            label={t('common.add')}
            accessibilityHint={name}
            onPress={() => changeQuantity(1)}
          />
        )}
      </Row>
      {isOverStock && <ShortageNotice stock={stock} />}
    </Stack>
  );
}

function StockAge({ item }: { item: CatalogItem }): ReactElement {
  const { t } = useTranslation();
  const { formatElapsed } = useFormatter();
  const stock = item.stock ? t('order.inStock', { stock: item.stock }) : t('order.outOfStock');
  return (
    <AppText preset="caption" color={item.stock === 0 ? 'danger' : 'textSecondary'}>
      {t('order.stockAge', { stock, elapsed: formatElapsed(item.stockUpdatedAt) })}
    </AppText>
  );
}
