import type { Health } from '../../../src/services/api';
import type { FakeRoutes } from '../types';

export const systemRoutes: FakeRoutes = {
  'GET /healthz': () => undefined,
  'GET /readyz': (): Health => ({ database: true, redis: true }),
};
