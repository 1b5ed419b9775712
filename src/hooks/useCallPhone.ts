import { useTranslation } from 'react-i18next';
import { useAlerts } from '../contexts/AlertContext';
import { useServices } from '../contexts/RuntimeContext';

/** Returns a function that opens the dialer, or shows the number on a device that has none. */
export function useCallPhone(): (phone: string) => Promise<void> {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const { showToast } = useAlerts();
  return phone =>
    externalApps
      .callPhone(phone)
      .catch(() => showToast(t('common.callFailed', { phone }), 'error'));
}
