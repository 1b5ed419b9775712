// PLACEHOLDER(admin)
import type { FakeRoutes } from '../types';

export interface ProfileState {}

export function createProfileState(): ProfileState {
  return {};
}

export const profileRoutes: FakeRoutes = {};
