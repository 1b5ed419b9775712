import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useUser } from '../../contexts/UserContext';
import { useCartUpdate } from '../../hooks/useCartUpdate';
import { useFormatter } from '../../hooks/useFormatter';
import type { CatalogItem } from '../../services/api';
import { useAppDispatch, useAppSelector } from '../../store';
import { cartLineRemoved, type CartSeller, selectCartQuantity } from '../../store/cartSlice';
import { formatItemName, toOrderLine } from '../../utils/orderLines';
import { AppText, Button, Notice, PopIn, Row, Stack } from '../common';
import { ItemPrice } from './ItemPrice';
import { PrescriptionFlag } from './PrescriptionFlag';
import { QuantityStepper } from './QuantityStepper';

// With less room than flex-basis, the quantity control moves to its own line.
const PriceAndStock = styled.View`
  flex: 1 1 130px;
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
  const dispatch = useAppDispatch();
  const updateCart = useCartUpdate();
  const quantity = useAppSelector(state => selectCartQuantity(state, item.id));
  const [isOverStock, setIsOverStock] = useState(false);
  const canAdd = useUser().provider?.id !== seller.id && item.stock !== 0;
  const name = formatItemName(item);

  function changeQuantity(requestedQuantity: number): void {
    const allowedQuantity = Math.min(requestedQuantity, item.stock ?? Infinity);
    setIsOverStock(allowedQuantity < requestedQuantity);
    if (allowedQuantity === 0) {
      dispatch(cartLineRemoved(item.id));
    } else {
      void updateCart(seller, [toOrderLine(item, allowedQuantity)]);
    }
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
            onPress={() => changeQuantity(1)}
          />
        )}
      </Row>
      {isOverStock && (
        <Notice tone="failed" message={t('order.onlyInStock', { stock: item.stock })} />
      )}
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
