import { useAlerts } from '../../contexts/AlertContext';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';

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
    await request;
    await invalidatePaths(ADMIN_PATHS);
    showToast(successMessage);
  };
}
