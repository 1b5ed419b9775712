import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useUser } from '../../contexts/UserContext';
import { useForegroundService } from '../../hooks/useForegroundService';
import { useAppDispatch, useAppSelector } from '../../store';
import { preferencesChanged } from '../../store/preferencesSlice';

/** Runs the foreground service while a verified provider is on duty. */
export function useOnDutyService(): void {
  const { t } = useTranslation();
  const { showToast } = useAlerts();
  const dispatch = useAppDispatch();
  const isVerifiedProvider = useUser().provider?.status === 'verified';
  const isActive = useAppSelector(state => state.preferences.isOnDuty) && isVerifiedProvider;

  useForegroundService(
    isActive,
    { kind: 'connection', title: t('inbox.onDuty.title'), body: t('inbox.onDuty.on') },
    () => {
      dispatch(preferencesChanged({ isOnDuty: false }));
      showToast(t('inbox.onDuty.failed'), 'error');
    },
  );
}
