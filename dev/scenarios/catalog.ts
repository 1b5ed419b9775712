import type { TFunction } from 'i18next';
import type { BookingPreview } from '../../src/services/api';
import { toOrderLine } from '../../src/utils/orderLines';
import { buildRequestFields } from '../fake-api/fixtures/bookingRequests';
import { buildOrder } from '../fake-api/fixtures/bookings';
import {
  buildCart,
  buildClearedPrescriptionResult,
  buildVariedItems,
  setPharmacyItems,
} from '../fake-api/fixtures/catalog';
import { buildDoctor } from '../fake-api/fixtures/providers';
import { buildPharmacist, buildUser } from '../fake-api/fixtures/users';
import { getRecord, toPage } from '../fake-api/records';
import type { AppSetup, Scenario } from './types';

const client: AppSetup = {
  user: buildUser('client'),
  prepare: api => setPharmacyItems(api.state, buildVariedItems()),
};
const checkout: AppSetup = { ...client, route: ['Checkout'], storedState: { cart: buildCart() } };
const orderDetail: AppSetup = { ...client, route: ['BookingDetail', { bookingId: 'order' }] };
const stockEditor: AppSetup = {
  ...client,
  user: buildPharmacist(),
  route: ['ProviderTabs', { screen: 'Catalog' }],
};
const serviceEditor: AppSetup = { ...stockEditor, user: buildUser('provider') };
const catalogImport: AppSetup = { user: buildPharmacist(), route: ['CatalogImport'] };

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

function listPreviewPresses(t: TFunction): string[] {
  return [t('catalog.import.chooseFile'), t('common.next')];
}

export const catalogScenarios: Scenario[] = [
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
  { ...stockEditor, name: 'catalog/items', hasNetworkStates: true },
  { ...stockEditor, name: 'catalog/items-empty', prepare: api => setPharmacyItems(api.state, []) },
  {
    ...stockEditor,
    name: 'catalog/item-edit',
    listPresses: () => ['Paracetamol 500 mg tablet'],
    getForm: t => ({ submitLabel: t('common.save') }),
  },
  {
    ...stockEditor,
    name: 'catalog/item-invalid',
    listPresses: t => [t('catalog.item.add'), t('common.save')],
  },
  {
    ...stockEditor,
    name: 'catalog/item-delete',
    listPresses: t => [insulinShortage.name, t('common.delete')],
  },
  { ...stockEditor, name: 'catalog/tools', listPresses: t => [t('catalog.actions')] },
  {
    ...stockEditor,
    name: 'catalog/selection',
    listPresses: t => [
      t('catalog.actions'),
      t('catalog.selection.start'),
      'Paracetamol 500 mg tablet',
    ],
  },
  {
    ...stockEditor,
    name: 'catalog/selection-release',
    listPresses: t => [
      t('catalog.actions'),
      t('catalog.selection.start'),
      'Amoxicillin 500 mg capsule',
      t('catalog.selection.release'),
    ],
  },
  { ...serviceEditor, name: 'catalog/services', hasNetworkStates: true },
  {
    ...serviceEditor,
    name: 'catalog/services-empty',
    prepare(api) {
      api.state.providers = [buildDoctor({ catalog: toPage([]) })];
    },
  },
  { ...serviceEditor, name: 'catalog/service-edit', listPresses: () => ['Vaccination'] },
  { ...catalogImport, name: 'catalog/import' },
  {
    ...catalogImport,
    name: 'catalog/import-unreadable',
    prepare: api => api.failOnce('POST /me/provider/catalog/import', 415, 'import_format'),
    listPresses: t => [t('catalog.import.chooseFile')],
  },
  {
    ...catalogImport,
    name: 'catalog/import-columns',
    listPresses: t => [t('catalog.import.chooseFile')],
  },
  {
    ...catalogImport,
    name: 'catalog/import-name-columns',
    listPresses: t => [t('catalog.import.chooseFile'), 'Item + Strength'],
  },
  { ...catalogImport, name: 'catalog/import-preview', listPresses: listPreviewPresses },
  {
    ...catalogImport,
    name: 'catalog/import-preview-changed',
    prepare(api) {
      api.routes['POST /me/provider/catalog/import'] = buildClearedPrescriptionResult;
    },
    listPresses: listPreviewPresses,
  },
  {
    ...catalogImport,
    name: 'catalog/import-result',
    listPresses: t => [...listPreviewPresses(t), t('catalog.import.apply', { count: 4 })],
  },
];
