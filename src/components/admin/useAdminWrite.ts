import { useAlerts } from '../../contexts/AlertContext';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { hasErrorStatus } from '../../services/api';

/** One decision can change the queues, the reports, the accounts and the audit log. */
export const ADMIN_PATHS = ['/admin'];

/** Returns a function that waits for a sheet's request, refetches the admin lists and shows a toast. */
export function useAdminWrite(): (
  request: Promise<unknown>,
  successMessage: string,
) => Promise<void> {
  const { showToast } = useAlerts();
  const invalidatePaths = useInvalidatePaths();
  return async (request, successMessage) => {
    try {
      await request;
    } catch (error) {
      // A conflict means that the card is outdated, so a retry from it would fail again.
      if (hasErrorStatus(error, 409)) {
        void invalidatePaths(ADMIN_PATHS);
      }
      throw error;
    }
    await invalidatePaths(ADMIN_PATHS);
    showToast(successMessage);
  };
}
