import { useQuery } from '@tanstack/react-query';
import { useStore } from 'react-redux';
import { useServices } from '../contexts/RuntimeContext';
import type { Coordinates } from '../services/platform/types';
import { type RootState, useAppSelector } from '../store';
import { preferencesChanged, type SearchOrigin } from '../store/preferencesSlice';

const POSITION_MAX_AGE_MS = 5 * 60 * 1000;

/** Rounds position to about 100 m, so that GPS noise does not repeat a search. */
export function createDeviceOrigin({ lat, lng }: Coordinates): SearchOrigin {
  return { kind: 'device', position: { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) } };
}

function selectFollowsDevice({ preferences: { searchOrigin } }: RootState): boolean {
  return searchOrigin === null || searchOrigin.kind === 'device';
}

/**
 * Returns where searches start. Unless the user chose an area or a city, it follows the device while the
 * location permission is granted, and is null while it is not. It never shows the permission prompt.
 */
export function useSearchOrigin(): { origin: SearchOrigin | null; isLocating: boolean } {
  const { permissions, location } = useServices();
  const store = useStore<RootState>();
  const origin = useAppSelector(state => state.preferences.searchOrigin);
  // A query shares one fix between screens, and takes a new one when the app returns to the foreground.
  const { isLoading } = useQuery({
    queryKey: ['deviceOrigin'],
    enabled: useAppSelector(selectFollowsDevice),
    staleTime: query => (query.state.data ? POSITION_MAX_AGE_MS : 0),
    async queryFn({ signal }) {
      const isGranted = (await permissions.check('location')) === 'granted';
      const searchOrigin = isGranted
        ? createDeviceOrigin(await location.getCurrentPosition())
        : null;
      if (!signal.aborted && selectFollowsDevice(store.getState())) {
        store.dispatch(preferencesChanged({ searchOrigin }));
      }
      return searchOrigin;
    },
  });
  return { origin, isLocating: isLoading };
}
