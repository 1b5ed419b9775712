import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useCartUpdate } from '../../hooks/useCartUpdate';
import { useAppDispatch } from '../../store';
import { type CartLine, cartLineRemoved, type CartSeller } from '../../store/cartSlice';

/** Returns a function that puts a line in the cart, or removes it for a qty of 0, and announces its qty. */
export function useSetCartLine(seller: CartSeller): (line: CartLine) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const updateCart = useCartUpdate();
  return async line => {
    if (line.qty === 0) {
      dispatch(cartLineRemoved(line.itemId));
    } else if (!(await updateCart(seller, [line]))) {
      return;
    }
    const label = t('order.quantity', { name: line.name });
    AccessibilityInfo.announceForAccessibility(`${label}: ${line.qty}`);
  };
}
