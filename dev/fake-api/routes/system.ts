import type { Health, Upload, User, UserUpdate } from '../../../src/services/api';
import type { LocalFile } from '../../../src/services/platform/types';
import { createId } from '../records';
import type { FakeRequest, FakeRoutes } from '../types';

export const systemRoutes: FakeRoutes = {
  'GET /healthz': () => undefined,
  'GET /readyz': (): Health => ({ database: true, redis: true }),
  'GET /me': (_, state): User => state.user,
  'PATCH /me': ({ body }: FakeRequest<UserUpdate>, state): User => Object.assign(state.user, body),
  'POST /uploads': ({ body: { file } }: FakeRequest<{ file: LocalFile }>): Upload => {
    const id = createId();
    return {
      id,
      url: `/uploads/${id}`,
      contentType: file.contentType,
      fileName: file.name,
      sizeBytes: 240_000,
    };
  },
  'GET /uploads/{id}': () => undefined,
};
