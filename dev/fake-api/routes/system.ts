import type { Health, User, UserUpdate } from '../../../src/services/api';
import type { FakeRequest, FakeRoutes } from '../types';

export const systemRoutes: FakeRoutes = {
  'GET /healthz': () => undefined,
  'GET /readyz': (): Health => ({ database: true, redis: true }),
  'GET /me': (_, state): User => state.user,
  'PATCH /me': ({ body }: FakeRequest<UserUpdate>, state): User => Object.assign(state.user, body),
};
