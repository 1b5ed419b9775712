import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { invalidatePaths } from '../services/api/queryClient';

/** Returns a function that refetches the queries under the given path prefixes. Call it after a write. */
export function useInvalidatePaths(): (pathPrefixes: string[]) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(pathPrefixes => invalidatePaths(queryClient, pathPrefixes), [queryClient]);
}
