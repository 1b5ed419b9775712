import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../contexts/RuntimeContext';
import type { ForegroundTask } from '../services/platform/types';

/** Runs the foreground service while isEnabled. The app has one service, so enable one caller at a time. */
export function useForegroundService(
  isEnabled: boolean,
  { kind, title, body }: ForegroundTask,
  onStartError: (error: Error) => void,
): void {
  const { foregroundService, crashReporter } = useServices();
  const handleStartError = useEffectEvent(onStartError);

  // A change of language starts the running service again, which replaces its text.
  useEffect(() => {
    if (isEnabled) {
      foregroundService.start({ kind, title, body }).catch(error => handleStartError(error));
    }
  }, [isEnabled, foregroundService, kind, title, body]);

  useEffect(() => {
    if (isEnabled) {
      return () => {
        foregroundService.stop().catch(crashReporter.reportError);
      };
    }
  }, [isEnabled, foregroundService, crashReporter]);
}
