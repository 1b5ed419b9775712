import { CheckoutScreen } from '../../screens/order/CheckoutScreen';
import { ProviderCatalogScreen } from '../../screens/order/ProviderCatalogScreen';
import type { ScreenGroup } from '../types';

export type OrderParams = {
  Checkout: undefined;
  /** With isFromCart, View cart goes back to the form, which holds its own prescription, address and note. */
  ProviderCatalog: { providerId: string; isFromCart?: boolean };
};

export const orderScreens: ScreenGroup<OrderParams> = {
  Checkout: CheckoutScreen,
  ProviderCatalog: ProviderCatalogScreen,
};
