import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Application } from '../components/application/applicationSchema';
import { formatPhone } from '../utils/phone';
import { signedOut, userLoaded } from './authSlice';

export interface PendingRegistration {
  registrationId: string;
  phone: string;
  email: string;
  /** When the first code was sent, in milliseconds. */
  sentAt: number;
}

/** Persisted, because a phone with little memory ends the app while the user reads the email. */
interface RegistrationState {
  /** A registration that waits for its code. */
  pending: PendingRegistration | null;
  /** A complete first application that the server has not received. */
  unsentApplication: Application | null;
}

const initialState: RegistrationState = { pending: null, unsentApplication: null };

export const registrationSlice = createSlice({
  name: 'registration',
  initialState,
  reducers: {
    registrationStarted: (_state, action: PayloadAction<RegistrationState>) => action.payload,
    registrationEnded: () => initialState,
    applicationCompleted(state, action: PayloadAction<Application>) {
      state.unsentApplication = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(userLoaded, (state, { payload: user }) => {
        const isOtherUser =
          state.unsentApplication?.role !== user.role ||
          (state.pending !== null && formatPhone(state.pending.phone) !== formatPhone(user.phone));
        // After a lost response, an admin may decide before the device sends the application again.
        const status = (user.provider ?? user.driver)?.status ?? 'pending';
        if (isOtherUser || status !== 'pending') {
          return initialState;
        }
        return { ...state, pending: null };
      })
      .addCase(signedOut, () => initialState),
});

export const { registrationStarted, registrationEnded, applicationCompleted } =
  registrationSlice.actions;
