// PLACEHOLDER(messaging)
import type { FakeRoutes } from '../types';

export interface MessagingState {}

export function createMessagingState(): MessagingState {
  return {};
}

export const messagingRoutes: FakeRoutes = {};
