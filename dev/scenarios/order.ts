import type { BookingPreview } from '../../src/services/api';
import { toOrderLine } from '../../src/utils/orderLines';
import { buildRequestFields } from '../fake-api/fixtures/bookingRequests';
import { buildOrder } from '../fake-api/fixtures/bookings';
import { buildCart, buildVariedItems, setPharmacyItems } from '../fake-api/fixtures/catalog';
import { buildPharmacist, buildUser } from '../fake-api/fixtures/users';
import { getRecord } from '../fake-api/records';
import type { AppSetup, Scenario } from './types';

const client: AppSetup = {
  user: buildUser('client'),
  prepare: api => setPharmacyItems(api.state, buildVariedItems()),
};
const checkout: AppSetup = { ...client, route: ['Checkout'], storedState: { cart: buildCart() } };
const orderDetail: AppSetup = { ...client, route: ['BookingDetail', { bookingId: 'order' }] };

const insulinShortage = {
  ...toOrderLine(getRecord(buildVariedItems(), 'insulin'), 4),
  availableStock: 3,
};
const shortagePreview: BookingPreview = {
  lines: [insulinShortage],
  unavailableItemIds: ['paracetamol'],
  needsPrescription: true,
  subtotal: '7400',
  fare: '0',
  total: '7400',
};

export const orderScenarios: Scenario[] = [
  {
    ...checkout,
    name: 'order/seller-catalog',
    route: ['ProviderCatalog', { providerId: 'pharmacy' }],
    hasNetworkStates: true,
  },
  {
    ...client,
    name: 'order/seller-catalog-empty',
    route: ['ProviderCatalog', { providerId: 'pharmacy' }],
    prepare: api => setPharmacyItems(api.state, []),
  },
  { ...client, name: 'order/cart-empty', route: ['ClientTabs', { screen: 'Cart' }] },
  {
    ...checkout,
    name: 'order/cart',
    route: ['ClientTabs', { screen: 'Cart' }],
    hasNetworkStates: true,
    getForm: t => ({ submitLabel: t('order.placeOrder') }),
  },
  { ...checkout, name: 'order/checkout-clear', listPresses: t => [t('order.clearCart.confirm')] },
  {
    ...checkout,
    name: 'order/checkout-delivery',
    listPresses: t => [
      t('photo.add'),
      t('photo.choose'),
      t('order.delivery'),
      t('location.choose'),
      t('location.current'),
    ],
  },
  {
    ...checkout,
    name: 'order/checkout-prescription-missing',
    prepare: api =>
      api.failOnce('POST /bookings', 400, 'prescription_required', {
        name: 'Amoxicillin 500 mg capsule',
      }),
    listPresses: t => [t('order.placeOrder')],
  },
  {
    ...checkout,
    name: 'order/checkout-camera-denied',
    permissions: { camera: 'blocked' },
    listPresses: t => [t('photo.add'), t('photo.take')],
  },
  {
    ...checkout,
    name: 'order/checkout-price-changed',
    prepare: api => api.failOnce('POST /bookings', 409, 'price_changed', { total: '240' }),
    listPresses: t => [t('order.placeOrder')],
  },
  {
    ...checkout,
    name: 'order/checkout-already-sent',
    prepare: api => api.failOnce('POST /bookings', 504, 'internal'),
    listPresses: t => [
      t('order.placeOrder'),
      t('order.increase', { name: 'Amoxicillin 500 mg capsule' }),
      t('order.placeOrder'),
    ],
  },
  {
    ...checkout,
    name: 'order/checkout-shortage',
    storedState: { cart: buildCart(buildVariedItems().slice(1, 3), 4) },
    prepare(api) {
      api.routes['POST /bookings/preview'] = () => shortagePreview;
    },
  },
  {
    ...orderDetail,
    name: 'order/detail-completed',
    prepare(api) {
      api.state.bookings = [buildOrder({ state: 'completed', allowedActions: ['message'] })];
    },
  },
  {
    ...orderDetail,
    name: 'order/request-shortage',
    user: buildPharmacist(),
    prepare(api) {
      api.state.bookings = [
        buildOrder({
          ...buildRequestFields('provider'),
          lines: [insulinShortage],
          subtotal: '7400',
          total: '7510',
        }),
      ];
    },
  },
];
