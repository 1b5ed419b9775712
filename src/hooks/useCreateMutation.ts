import {
  hashKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import type { ApiError } from '../services/api';
import type { RequestOptions } from '../services/api/httpClient';
import { createRandomId } from '../utils/randomId';

/** A mutation for a create route. Retrying the same input reuses its Idempotency-Key until it succeeds. */
export function useCreateMutation<Input, Result>(
  create: (input: Input, options: RequestOptions) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, ApiError, Input>, 'mutationFn'>,
): UseMutationResult<Result, ApiError, Input> {
  const pendingAttempt = useRef<{ inputHash: string; idempotencyKey: string } | null>(null);
  return useMutation({
    ...options,
    mutationFn: async input => {
      const inputHash = hashKey([input]);
      if (pendingAttempt.current?.inputHash !== inputHash) {
        pendingAttempt.current = { inputHash, idempotencyKey: createRandomId() };
      }
      const result = await create(input, { idempotencyKey: pendingAttempt.current.idempotencyKey });
      pendingAttempt.current = null;
      return result;
    },
  });
}
