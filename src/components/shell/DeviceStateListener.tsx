import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../contexts/RuntimeContext';

/** Makes queries refetch when the network returns and when the app comes to the foreground. */
export function DeviceStateListener(): null {
  const { connectivity } = useServices();
  useEffect(
    () => connectivity.subscribe(isOnline => onlineManager.setOnline(isOnline)),
    [connectivity],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return null;
}
