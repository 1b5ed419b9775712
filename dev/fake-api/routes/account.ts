// PLACEHOLDER(accounts)
import type { FakeRoutes } from '../types';

export interface AccountState {}

export function createAccountState(): AccountState {
  return {};
}

export const accountRoutes: FakeRoutes = {};
