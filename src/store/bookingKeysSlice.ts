import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './authSlice';

/** The Idempotency-Key of each booking form whose request the server may have stored, by form id. */
const initialState: Partial<Record<string, string>> = {};

export const bookingKeysSlice = createSlice({
  name: 'bookingKeys',
  initialState,
  reducers: {
    bookingKeySet(state, { payload }: PayloadAction<{ formId: string; idempotencyKey: string }>) {
      state[payload.formId] = payload.idempotencyKey;
    },
    bookingKeyRemoved(state, { payload: formId }: PayloadAction<string>) {
      delete state[formId];
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { bookingKeySet, bookingKeyRemoved } = bookingKeysSlice.actions;
