import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../services/api';

export interface AuthState {
  /** Persisted, so that the app opens signed in without a network. Tokens are in secure storage. */
  user: User | null;
}

const initialState: AuthState = { user: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    userLoaded(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
    signedOut: () => initialState,
  },
});

export const { userLoaded, signedOut } = authSlice.actions;
