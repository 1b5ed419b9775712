import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { BookingPreview } from '../../services/api';
import type { CartLine, CartSeller } from '../../store/cartSlice';
import { colors, sizes } from '../../styles/theme';
import { AppText, Band, Card, Divider, Notice, Stack, Touchable } from '../common';
import { OrderLineRow } from './OrderLineRow';
import { QuantityStepper } from './QuantityStepper';
import { useSetCartLine } from './useSetCartLine';

const SellerBand = styled(Band)`
  min-height: ${sizes.touchTarget}px;
`;

interface CartCardProps {
  seller: CartSeller;
  lines: CartLine[];
  /** Marks shortages and unavailable items. */
  preview: BookingPreview | undefined;
}

export function CartCard({ seller, lines, preview }: CartCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('ProviderCatalog', { providerId: seller.id, isFromCart: true })
        }
      >
        <SellerBand $gap={8}>
          <Store size={18} color={colors.primary} />
          <Stack $fill>
            <AppText preset="label">{seller.name}</AppText>
          </Stack>
          <AppText preset="label" color="primary">
            {t('order.addMore')}
          </AppText>
        </SellerBand>
      </Touchable>
      {lines.map((line, index) => (
        <Fragment key={line.itemId}>
          {index > 0 && <Divider />}
          <CartLineRow seller={seller} line={line} preview={preview} />
        </Fragment>
      ))}
    </Card>
  );
}

function CartLineRow({
  seller,
  line,
  preview,
}: Omit<CartCardProps, 'lines'> & { line: CartLine }): ReactElement {
  const { t } = useTranslation();
  const setCartLine = useSetCartLine(seller);
  const changeQuantity = (qty: number): Promise<void> => setCartLine({ ...line, qty });

  if (preview?.unavailableItemIds.includes(line.itemId)) {
    return (
      <Notice
        tone="failed"
        message={t('order.unavailable', { name: line.name })}
        action={{ label: t('common.remove'), onPress: () => changeQuantity(0) }}
      />
    );
  }
  const availableStock = preview?.lines.find(
    ({ itemId }) => itemId === line.itemId,
  )?.availableStock;
  return (
    <OrderLineRow line={{ ...line, availableStock }}>
      <QuantityStepper itemName={line.name} quantity={line.qty} onChange={changeQuantity} />
    </OrderLineRow>
  );
}
