import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useServices } from '../../contexts/RuntimeContext';
import { useUser } from '../../contexts/UserContext';
import { useAppDispatch, useAppSelector } from '../../store';
import { preferencesChanged } from '../../store/preferencesSlice';

/** Runs the foreground service while a verified provider is on duty. */
export function useOnDutyService(): void {
  const { t } = useTranslation();
  const { foregroundService, crashReporter } = useServices();
  const { showToast } = useAlerts();
  const dispatch = useAppDispatch();
  const isVerifiedProvider = useUser().provider?.status === 'verified';
  const isActive = useAppSelector(state => state.preferences.isOnDuty) && isVerifiedProvider;

  // A change of language starts the running service again, which replaces its text.
  useEffect(() => {
    if (isActive) {
      foregroundService
        .start({ kind: 'connection', title: t('inbox.onDuty.title'), body: t('inbox.onDuty.on') })
        .catch(() => {
          dispatch(preferencesChanged({ isOnDuty: false }));
          showToast(t('inbox.onDuty.failed'), 'error');
        });
    }
  }, [isActive, foregroundService, t, dispatch, showToast]);

  useEffect(() => {
    if (isActive) {
      return () => {
        foregroundService.stop().catch(crashReporter.reportError);
      };
    }
  }, [isActive, foregroundService, crashReporter]);
}
