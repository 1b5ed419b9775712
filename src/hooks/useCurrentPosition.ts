import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../contexts/RuntimeContext';
import type { Coordinates } from '../services/platform/types';

export type PositionStatus = 'idle' | 'locating' | 'found' | 'denied' | 'unavailable';

interface CurrentPosition {
  status: PositionStatus;
  /** Asks for the permission if needed. Resolves with null when status becomes denied or unavailable. */
  requestPosition(): Promise<Coordinates | null>;
}

export function useCurrentPosition(): CurrentPosition {
  const { permissions, location } = useServices();
  const [status, setStatus] = useState<PositionStatus>('idle');
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  const requestPosition = useCallback(async () => {
    setStatus('locating');
    if ((await permissions.request('location')) !== 'granted') {
      setStatus('denied');
      return null;
    }
    const position = await location.getCurrentPosition().catch(() => null);
    setStatus(position ? 'found' : 'unavailable');
    // A late fix must not replace a location that the user has chosen in the meantime.
    return isMounted.current ? position : null;
  }, [permissions, location]);
  return { status, requestPosition };
}
