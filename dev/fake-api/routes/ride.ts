// PLACEHOLDER(rides)
import type { FakeRoutes } from '../types';

export interface RideState {}

export function createRideState(): RideState {
  return {};
}

export const rideRoutes: FakeRoutes = {};
