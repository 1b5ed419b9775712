import {
  hashKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { type ApiError, isRetryable } from '../services/api';
import type { RequestOptions } from '../services/api/httpClient';
import { createRandomId } from '../utils/randomId';

/** A request that got no answer, and that the server may have stored. */
interface Attempt {
  idempotencyKey: string;
  inputHash: string;
}

interface CreateMutationOptions<Input, Result> extends Omit<
  UseMutationOptions<Result, ApiError, Input>,
  'mutationFn'
> {
  /**
   * Applies input to stored, which may hold the input of an earlier attempt instead.
   * Without it, each distinct input creates its own record.
   */
  reconcile?(stored: Result, input: Input, options: RequestOptions): Promise<Result>;
}

/** A mutation for a create route. It keeps its Idempotency-Key while the outcome of an attempt is unknown. */
export function useCreateMutation<Input, Result>(
  create: (input: Input, options: RequestOptions) => Promise<Result>,
  { reconcile, ...options }: CreateMutationOptions<Input, Result> = {},
): UseMutationResult<Result, ApiError, Input> {
  const attempts = useRef<Attempt[]>([]);

  async function sendAttempt(input: Input): Promise<Result> {
    const inputHash = hashKey([input]);
    const earlierAttempts = attempts.current;
    const otherAttempts = earlierAttempts.filter(attempt => attempt.inputHash !== inputHash);
    const retriedAttempt = earlierAttempts.find(
      attempt => reconcile !== undefined || attempt.inputHash === inputHash,
    );
    const idempotencyKey = retriedAttempt?.idempotencyKey ?? createRandomId();
    attempts.current = [...otherAttempts, { idempotencyKey, inputHash }];
    try {
      let result = await create(input, { idempotencyKey });
      if (reconcile && otherAttempts.length > 0) {
        result = await reconcile(result, input, { idempotencyKey });
      }
      attempts.current = [];
      return result;
    } catch (error) {
      if (!isRetryable(error)) {
        // A refusal, such as a rate limit, says nothing about the earlier attempts.
        attempts.current = earlierAttempts;
      }
      throw error;
    }
  }

  return useMutation({ ...options, mutationFn: sendAttempt });
}
