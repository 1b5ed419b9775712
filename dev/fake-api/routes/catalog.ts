// PLACEHOLDER(orders)
import type { FakeRoutes } from '../types';

export interface CatalogState {}

export function createCatalogState(): CatalogState {
  return {};
}

export const catalogRoutes: FakeRoutes = {};
