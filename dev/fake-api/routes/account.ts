import type {
  Provider,
  ProviderInput,
  RegisterRequest,
  Registration,
  Session,
} from '../../../src/services/api';
import { getInstantOnDay } from '../fixtures/time';
import { buildUser } from '../fixtures/users';
import { createId } from '../records';
import type { FakeState } from '../state';
import type { FakeRequest, FakeRoutes } from '../types';

export interface AccountState {
  /** `user.provider` overrides its id, name, category and status. */
  ownProvider: Provider;
}

export function createAccountState(): AccountState {
  return {
    ownProvider: {
      id: 'doctor',
      ownerUserId: 'provider-user',
      category: 'doctor',
      name: 'Dr. Selam Bekele',
      licenseNo: 'MD-20418',
      licensePhotoUrl: '/uploads/license',
      lat: 8.99,
      lng: 38.79,
      city: 'Addis Ababa',
      addressText: 'Bole Road, Selam Building, 2nd floor',
      phone: '+251116612345',
      homeService: false,
      description: 'Pediatrician with twelve years of practice. Speaks Amharic and English.',
      specialties: ['pediatrics'],
      status: 'pending',
      ratingAvg: 4.9,
      ratingCount: 128,
      submittedAt: getInstantOnDay(-1, '09:00'),
    },
  };
}

function startSession(_request: unknown, { user }: FakeState): Session {
  return { accessToken: createId(), refreshToken: createId(), user };
}

function getOwnProvider(state: FakeState): Provider {
  return { ...state.ownProvider, ...state.user.provider };
}

export const accountRoutes: FakeRoutes = {
  'POST /auth/register': ({ body }: FakeRequest<RegisterRequest>, state): Registration => {
    const { role, phone, email, fullName, language } = body;
    state.user = buildUser(role, {
      phone,
      email,
      fullName,
      language,
      provider: undefined,
      driver: undefined,
    });
    return { registrationId: createId() };
  },
  'POST /auth/resend': () => undefined,
  'POST /auth/verify': startSession,
  'POST /auth/login': startSession,
  'POST /auth/refresh': startSession,
  'POST /auth/logout': () => undefined,
  'POST /auth/reset': () => undefined,
  'POST /auth/reset/confirm': startSession,
  'GET /me/provider': (_, state) => getOwnProvider(state),
  'PUT /me/provider': ({ body }: FakeRequest<ProviderInput>, state): Provider => {
    state.ownProvider = { ...getOwnProvider(state), ...body };
    const { id, name, category, status } = state.ownProvider;
    state.user.provider = { id, name, category, status };
    return state.ownProvider;
  },
};
