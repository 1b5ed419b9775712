import { CheckoutScreen } from '../../screens/order/CheckoutScreen';
import { ProviderCatalogScreen } from '../../screens/order/ProviderCatalogScreen';
import type { ScreenGroup } from '../types';

export type OrderParams = {
  Checkout: undefined;
  ProviderCatalog: { providerId: string };
};

export const orderScreens: ScreenGroup<OrderParams> = {
  Checkout: CheckoutScreen,
  ProviderCatalog: ProviderCatalogScreen,
};
