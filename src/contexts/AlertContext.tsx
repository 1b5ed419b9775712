import { createContext, useContext } from 'react';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Alerts {
  /** Shows the confirmation dialog, and resolves with whether the user confirmed. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  showToast(message: string, tone?: 'success' | 'info' | 'error'): void;
  /** Shows the translated message of a failed request. */
  showError(error: unknown): void;
}

export const AlertContext = createContext<Alerts | null>(null);

export function useAlerts(): Alerts {
  const alerts = useContext(AlertContext);
  if (!alerts) {
    throw new Error('useAlerts must be called inside AlertProvider');
  }
  return alerts;
}
