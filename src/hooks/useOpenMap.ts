import { useTranslation } from 'react-i18next';
import { useAlerts } from '../contexts/AlertContext';
import { useServices } from '../contexts/RuntimeContext';
import type { Coordinates } from '../services/platform/types';

/** Returns a function that shows a position in the phone's maps app, or says that there is none. */
export function useOpenMap(): (position: Coordinates) => Promise<void> {
  const { t } = useTranslation();
  const { externalApps } = useServices();
  const { showToast } = useAlerts();
  return ({ lat, lng }) =>
    externalApps
      .openMap({ lat, lng })
      .catch(() => showToast(t('search.detail.mapFailed'), 'error'));
}
