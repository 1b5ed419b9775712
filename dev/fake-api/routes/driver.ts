// PLACEHOLDER(dispatch)
import type { FakeRoutes } from '../types';

export interface DriverState {}

export function createDriverState(): DriverState {
  return {};
}

export const driverRoutes: FakeRoutes = {};
