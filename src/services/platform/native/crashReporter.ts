import Bugsnag from '@bugsnag/react-native';
import Config from 'react-native-config';
import type { CrashReporter } from '../types';

const METADATA_SECTION = 'account';

/**
 * Bugsnag.start throws unless the native client runs. MainApplication.kt and AppDelegate.swift start
 * it under the same condition, with breadcrumbs off because request URLs hold search terms.
 */
export function startCrashReporter(): CrashReporter {
  if (!Config.BUGSNAG_API_KEY) {
    return { setUser: () => {}, reportError: error => console.error(error) };
  }
  Bugsnag.start();
  return {
    setUser(user) {
      Bugsnag.setUser(user?.id);
      if (user) {
        Bugsnag.addMetadata(METADATA_SECTION, { role: user.role });
      } else {
        Bugsnag.clearMetadata(METADATA_SECTION);
      }
    },
    reportError: error => Bugsnag.notify(error),
  };
}
