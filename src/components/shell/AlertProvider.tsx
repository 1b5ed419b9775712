import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AlertContext, type Alerts, type Confirmation } from '../../contexts/AlertContext';
import { useOptionalUser } from '../../contexts/UserContext';
import { getErrorMessage } from '../../utils/errorMessage';
import { Dialog } from '../common/Dialog';
import { Toast, type ToastProps } from '../common/Toast';

const TOAST_DURATION_MS = { success: 2_500, info: 4_000, error: 6_000 };

interface PendingConfirmation {
  confirmation: Confirmation;
  resolve(isConfirmed: boolean): void;
}

/** Shows the app's one dialog and one toast. */
export function AlertProvider({ children }: { children: ReactNode }): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.tone]);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  // A dialog can name a patient, so it must not outlast a forced sign-out.
  const userId = useOptionalUser()?.id;
  useEffect(() => setPending(null), [userId]);

  const alerts = useMemo<Alerts>(
    () => ({
      confirm: confirmation => new Promise(resolve => setPending({ confirmation, resolve })),
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      showError: error => setToast({ message: getErrorMessage(error), tone: 'error' }),
    }),
    [],
  );

  function handleAnswer(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <AlertContext value={alerts}>
      {children}
      {toast && <Toast {...toast} />}
      {pending && <Dialog {...pending.confirmation} onAnswer={handleAnswer} />}
    </AlertContext>
  );
}
