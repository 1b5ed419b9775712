import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useAlerts } from '../contexts/AlertContext';
import { createBookingBodyLinesMax } from '../services/api/generated/validation';
import type { RootState } from '../store';
import { type CartLine, cartLinesSet, type CartSeller } from '../store/cartSlice';

/**
 * Returns a function that puts lines in the cart and resolves with whether it did.
 * It asks before it replaces another seller's cart.
 */
export function useCartUpdate(): (seller: CartSeller, lines: CartLine[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm, showToast } = useAlerts();
  // Reading the store on demand keeps one change of the cart from rendering every catalog row.
  const store = useStore<RootState>();

  function confirmReplacement(currentSeller: CartSeller, seller: CartSeller): Promise<boolean> {
    return confirm({
      title: t('order.replaceCart.title'),
      message: t('order.replaceCart.message', { current: currentSeller.name, next: seller.name }),
      confirmLabel: t('order.replaceCart.confirm'),
      isDestructive: true,
    });
  }

  return async (seller, lines) => {
    const { cart } = store.getState();
    const itemIds = new Set([...cart.lines, ...lines].map(line => line.itemId));
    if (cart.seller && cart.seller.id !== seller.id) {
      if (!(await confirmReplacement(cart.seller, seller))) {
        return false;
      }
    } else if (itemIds.size > createBookingBodyLinesMax) {
      showToast(t('order.cartFull', { limit: createBookingBodyLinesMax }), 'error');
      return false;
    }
    store.dispatch(cartLinesSet({ seller, lines }));
    return true;
  };
}
