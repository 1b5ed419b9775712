import { useMutation } from '@tanstack/react-query';
import { type Confirmation, useAlerts } from '../contexts/AlertContext';
import { useInvalidatePaths } from './useInvalidatePaths';

interface CardActionOptions {
  sendRequest(): Promise<unknown>;
  /** Asked before the request. */
  confirmation?: Confirmation;
  successMessage: string;
  /** Refetched after a failure too, since a refusal usually means that the card is outdated. */
  stalePaths: string[];
}

/** A write that has no form of its own, and so reports its result in a toast. */
export function useCardAction({
  sendRequest,
  confirmation,
  successMessage,
  stalePaths,
}: CardActionOptions): { run(): Promise<void>; isPending: boolean } {
  const { confirm, showError, showToast } = useAlerts();
  const invalidatePaths = useInvalidatePaths();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sendRequest(),
    onSuccess: () => showToast(successMessage),
    onError: error => showError(error),
    onSettled: () => invalidatePaths(stalePaths),
  });
  return {
    isPending,
    async run() {
      if (!confirmation || (await confirm(confirmation))) {
        mutate();
      }
    },
  };
}
