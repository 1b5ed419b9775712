import {
  hashKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { type ApiError, hasErrorCode, isRetryable } from '../services/api';
import type { RequestOptions } from '../services/api/httpClient';
import { type AttemptStorage, createMemoryAttemptStorage } from '../services/api/createAttempts';
import { createRandomId } from '../utils/randomId';

export interface CreateMutationOptions<Input, Result> extends Omit<
  UseMutationOptions<Result, ApiError, Input>,
  'mutationFn'
> {
  /**
   * Runs when stored may hold the input of an unanswered attempt instead of input. It applies input to
   * stored, or rejects with `already_created`. Without it, each distinct input creates its own record.
   */
  reconcile?(stored: Result, input: Input, options: RequestOptions): Promise<Result>;
  /** For an input that outlives the component. */
  attemptStorage?: AttemptStorage;
}

/** A mutation for a create route. It keeps its Idempotency-Key while the outcome of an attempt is unknown. */
export function useCreateMutation<Input, Result>(
  create: (input: Input, options: RequestOptions) => Promise<Result>,
  { reconcile, attemptStorage, ...options }: CreateMutationOptions<Input, Result> = {},
): UseMutationResult<Result, ApiError, Input> {
  const [memoryStorage] = useState(createMemoryAttemptStorage);
  const { getAttempts, setAttempts } = attemptStorage ?? memoryStorage;

  async function sendAttempt(input: Input): Promise<Result> {
    const inputHash = hashKey([input]);
    const earlierAttempts = getAttempts();
    const otherAttempts = earlierAttempts.filter(attempt => attempt.inputHash !== inputHash);
    const retriedAttempt = earlierAttempts.find(
      attempt => reconcile !== undefined || attempt.inputHash === inputHash,
    );
    const idempotencyKey = retriedAttempt?.idempotencyKey ?? createRandomId();
    setAttempts([...otherAttempts, { idempotencyKey, inputHash }]);
    try {
      let result = await create(input, { idempotencyKey });
      if (reconcile && otherAttempts.length > 0) {
        result = await reconcile(result, input, { idempotencyKey });
      }
      setAttempts([]);
      return result;
    } catch (error) {
      if (!isRetryable(error)) {
        // Any other refusal, such as a rate limit, says nothing about the earlier attempts.
        setAttempts(hasErrorCode(error, 'already_created') ? [] : earlierAttempts);
      }
      throw error;
    }
  }

  return useMutation({ ...options, mutationFn: sendAttempt });
}
