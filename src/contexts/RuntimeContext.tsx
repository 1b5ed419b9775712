import { createContext, useContext } from 'react';
import type { PlatformServices } from '../services/platform/types';
import type { Runtime } from '../services/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called inside RuntimeProvider');
  }
  return runtime;
}

export function useServices(): PlatformServices {
  return useRuntime().services;
}
