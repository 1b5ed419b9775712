import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../services/api';

interface AuthState {
  /** Persisted, so that the app opens signed in without a network. Tokens are in secure storage. */
  user: User | null;
  /** True from a sign-out that the server forced until the next sign-in. */
  isSessionRevoked: boolean;
}

const initialState: AuthState = { user: null, isSessionRevoked: false };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    userLoaded(state, action: PayloadAction<User>) {
      state.user = action.payload;
      state.isSessionRevoked = false;
    },
    sessionRevoked(state) {
      state.isSessionRevoked = true;
    },
    signedOut: () => initialState,
  },
});

export const { userLoaded, sessionRevoked, signedOut } = authSlice.actions;
