// PLACEHOLDER(admin)
import type { FakeRoutes } from '../types';

export interface AdminState {}

export function createAdminState(): AdminState {
  return {};
}

export const adminRoutes: FakeRoutes = {};
