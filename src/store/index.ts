import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { FLUSH, PERSIST, persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';
import type { KeyValueStorage } from '../services/platform/types';
import { authSlice } from './authSlice';
import { bookingKeysSlice } from './bookingKeysSlice';
import { cartSlice } from './cartSlice';
import { preferencesSlice } from './preferencesSlice';
import { registrationSlice } from './registrationSlice';

const rootReducer = combineSlices(
  authSlice,
  bookingKeysSlice,
  cartSlice,
  preferencesSlice,
  registrationSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

export function createStore(storage: KeyValueStorage): AppStore {
  return configureStore({
    reducer: persistReducer<RootState>(
      // autoMergeLevel2 gives a field that a later release adds its initial value.
      // A timeout would start from the initial state on a slow phone, and then overwrite the stored one.
      { key: 'root', version: 1, storage, stateReconciler: autoMergeLevel2, timeout: 0 },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST],
          ignoreState: true,
          warnAfter: Infinity,
        },
      }),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
