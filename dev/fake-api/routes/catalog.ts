import type {
  BookingInput,
  BookingPreview,
  CatalogBulkUpdate,
  CatalogItem,
  CatalogItemInput,
  CatalogItemUpdate,
} from '../../../src/services/api';
import { sumLines, toOrderLine } from '../../../src/utils/orderLines';
import { buildImportResult } from '../fixtures/catalog';
import { buildService } from '../fixtures/providers';
import {
  addRecord,
  createId,
  deleteRecord,
  getRecord,
  matchesQuery,
  toPage,
  updateRecord,
} from '../records';
import type { FakeState } from '../state';
import type { FakeRequest, FakeRoutes } from '../types';

export interface CatalogState {
  /** The quote for every delivery address. */
  deliveryQuote: Pick<BookingPreview, 'distanceKm' | 'fare'>;
}

export function createCatalogState(): CatalogState {
  return { deliveryQuote: { distanceKm: 4, fare: '110' } };
}

function getItems(state: FakeState, providerId = state.user.provider?.id): CatalogItem[] {
  return getRecord(state.providers, providerId ?? '').catalog.items;
}

function filterByName(items: CatalogItem[], query: FakeRequest['query']): CatalogItem[] {
  return items.filter(item => matchesQuery(item.name, query));
}

function previewOrder({ body }: FakeRequest<BookingInput>, state: FakeState): BookingPreview {
  const items = getItems(state, body.providerId);
  const requestedLines = body.lines ?? [];
  const lines = requestedLines.flatMap(({ itemId, qty }) =>
    items.filter(item => item.id === itemId).map(item => toOrderLine(item, qty)),
  );
  const quote = body.fulfilment === 'delivery' ? state.deliveryQuote : { fare: '0' };
  return {
    ...quote,
    lines,
    unavailableItemIds: requestedLines
      .map(line => line.itemId)
      .filter(itemId => !items.some(item => item.id === itemId)),
    needsPrescription: lines.some(line => line.prescriptionOnly),
    subtotal: sumLines(lines),
    total: sumLines(lines, quote.fare),
  };
}

export const catalogRoutes: FakeRoutes = {
  'GET /providers/{id}/catalog': ({ id, query }, state) =>
    toPage(filterByName(getItems(state, id), query)),
  'GET /me/provider/catalog': ({ query }, state) => toPage(filterByName(getItems(state), query)),
  'POST /me/provider/catalog': ({ body }: FakeRequest<CatalogItemInput>, state) =>
    addRecord(getItems(state), buildService({ ...body, id: createId() })),
  'PATCH /me/provider/catalog': ({ body }: FakeRequest<CatalogBulkUpdate>, state) =>
    body.itemIds.forEach(id =>
      updateRecord(getItems(state), id, { prescriptionOnly: body.prescriptionOnly }),
    ),
  'PATCH /me/provider/catalog/{id}': ({ id, body }: FakeRequest<CatalogItemUpdate>, state) =>
    updateRecord(getItems(state), id, body),
  'DELETE /me/provider/catalog/{id}': ({ id }, state) => deleteRecord(getItems(state), id),
  'POST /me/provider/catalog/import': ({
    body,
  }: FakeRequest<{ dryRun: string; columnMapping?: string }>) =>
    buildImportResult({
      isApplied: body.dryRun !== 'true',
      ...(body.columnMapping && { columnMapping: JSON.parse(body.columnMapping) }),
    }),
  'GET /me/provider/catalog/export': () => undefined,
  'POST /bookings/preview': previewOrder,
};
