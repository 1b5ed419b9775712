import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store';
import { selectCartItemCount } from '../../store/cartSlice';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { sumLines } from '../../utils/orderLines';
import { AppText, PopIn, Touchable } from '../common';

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${spacing.gap}px;
  min-height: ${sizes.control}px;
  padding: 4px ${spacing.gutter}px;
  border-radius: ${radii.control}px;
  background-color: ${colors.primary};
`;

/** The cart's item count and subtotal. Without onPress, it opens Checkout. */
export function CartButton({ onPress }: { onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const lines = useAppSelector(state => state.cart.lines);
  const itemCount = useAppSelector(selectCartItemCount);
  const openCheckout = (): void => navigation.navigate('Checkout', undefined, { pop: true });
  return (
    <PopIn>
      <Container onPress={onPress ?? openCheckout}>
        <AppText preset="button" color="onPrimary">
          {t('order.viewCart', { count: itemCount })}
        </AppText>
        <AppText preset="button" color="onPrimary" align="right">
          {formatMoney(sumLines(lines))}
        </AppText>
      </Container>
    </PopIn>
  );
}
