// PLACEHOLDER(search)
import type { FakeRoutes } from '../types';

export interface SearchState {}

export function createSearchState(): SearchState {
  return {};
}

export const searchRoutes: FakeRoutes = {};
