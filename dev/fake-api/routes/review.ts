// PLACEHOLDER(admin)
import type { FakeRoutes } from '../types';

export interface ReviewState {}

export function createReviewState(): ReviewState {
  return {};
}

export const reviewRoutes: FakeRoutes = {};
