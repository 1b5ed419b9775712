import type {
  Address,
  AddressInput,
  AddressUpdate,
  EmailChange,
  FamilyMember,
  FamilyMemberInput,
  FamilyMemberUpdate,
  User,
  UserUpdate,
} from '../../../src/services/api';
import { addRecord, createId, deleteRecord, toPage, updateRecord } from '../records';
import type { FakeRequest, FakeRoutes } from '../types';

export interface ProfileState {
  familyMembers: FamilyMember[];
  addresses: Address[];
  pendingEmail: string;
}

export function createProfileState(): ProfileState {
  const userId = 'client-user';
  return {
    familyMembers: [
      { id: 'naol', userId, name: 'Naol Tesfaye', birthDate: '2020-06-14', sex: 'male' },
      { id: 'almaz', userId, name: 'Almaz Kebede', birthDate: '1958-02-03', sex: 'female' },
    ],
    addresses: [
      {
        id: 'home',
        userId,
        label: 'Home',
        text: 'Gerji, behind the school',
        lat: 8.985,
        lng: 38.823,
        area: 'Bole, Addis Ababa',
        isApproximate: false,
      },
    ],
    pendingEmail: '',
  };
}

export const profileRoutes: FakeRoutes = {
  'GET /me': (_, state): User => state.user,
  'PATCH /me': ({ body }: FakeRequest<UserUpdate>, state): User => Object.assign(state.user, body),
  'PUT /me/password': () => undefined,
  'POST /me/email': ({ body }: FakeRequest<EmailChange>, state) => {
    state.pendingEmail = body.email;
  },
  'POST /me/email/confirm': (_, state): User =>
    Object.assign(state.user, { email: state.pendingEmail }),
  'POST /me/deletion': () => undefined,

  'GET /me/family-members': (_, state) => toPage(state.familyMembers),
  'POST /me/family-members': ({ body }: FakeRequest<FamilyMemberInput>, state) =>
    addRecord(state.familyMembers, { id: createId(), userId: state.user.id, ...body }),
  'PATCH /me/family-members/{id}': ({ id, body }: FakeRequest<FamilyMemberUpdate>, state) =>
    updateRecord(state.familyMembers, id, body),
  'DELETE /me/family-members/{id}': ({ id }, state) => deleteRecord(state.familyMembers, id),

  'GET /me/addresses': (_, state) => toPage(state.addresses),
  'POST /me/addresses': ({ body }: FakeRequest<AddressInput>, state) =>
    addRecord(state.addresses, {
      id: createId(),
      userId: state.user.id,
      area: '',
      isApproximate: false,
      ...body,
    }),
  'PATCH /me/addresses/{id}': ({ id, body }: FakeRequest<AddressUpdate>, state) =>
    updateRecord(state.addresses, id, body),
  'DELETE /me/addresses/{id}': ({ id }, state) => deleteRecord(state.addresses, id),
};
