import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../services/api';
import type { Coordinates } from '../services/platform/types';
import type { CalendarName } from '../utils/calendar';
import type { ClockName } from '../utils/dateFormatter';
import { LEAD_MINUTES_OPTIONS } from '../utils/reminders';
import { signedOut, userLoaded } from './authSlice';

/** Where searches start: the device's last position, a chosen area, or a typed city. */
export type SearchOrigin =
  | { kind: 'device'; position: Coordinates }
  | { kind: 'area'; position: Coordinates }
  | { kind: 'city'; city: string };

interface PreferencesState {
  /** Null until the user chooses one or signs in. */
  language: Language | null;
  /** Null follows the language. */
  calendar: CalendarName | null;
  /** Null follows the language. */
  clock: ClockName | null;
  searchOrigin: SearchOrigin | null;
  reminderLeadMinutes: number;
  isOnDuty: boolean;
}

const initialState: PreferencesState = {
  language: null,
  calendar: null,
  clock: null,
  searchOrigin: null,
  reminderLeadMinutes: LEAD_MINUTES_OPTIONS[0],
  isOnDuty: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, action: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(userLoaded, (state, action) => {
        // The language chosen on the device wins over the profile's.
        state.language ??= action.payload.language;
      })
      .addCase(signedOut, ({ language, calendar, clock }) => ({
        ...initialState,
        language,
        calendar,
        clock,
      })),
});

export const { preferencesChanged } = preferencesSlice.actions;
