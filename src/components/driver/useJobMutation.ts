import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAlerts } from '../../contexts/AlertContext';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { isRetryable } from '../../services/api';

const MUTATION_KEY = ['job'];

/** A write to an offer or a job. It stays pending until the result has loaded, so a second tap cannot repeat it. */
export function useJobMutation<Input = void>(
  send: (input: Input) => Promise<unknown>,
): UseMutationResult<unknown, unknown, Input> {
  const invalidatePaths = useInvalidatePaths();
  const { showError } = useAlerts();
  return useMutation<unknown, unknown, Input>({
    mutationKey: MUTATION_KEY,
    mutationFn: input => send(input),
    onError(error) {
      // A refusal removes the panel that would have shown it.
      if (!isRetryable(error)) {
        showError(error);
      }
      void invalidatePaths(['/me/driver/']);
    },
    onSuccess: () => invalidatePaths(['/me/driver/']),
  });
}

export function useIsJobChanging(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
