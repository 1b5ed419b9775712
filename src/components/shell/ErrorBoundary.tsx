import { onlineManager, useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CrashReporter } from '../../services/platform/types';
import { StateView } from '../common';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

/** Reports a render error and offers to mount the app's screens again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashView onRestart={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashView({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function restartApp(): void {
    // A stored response that caused the crash would cause it again. Offline, it is the only copy.
    if (onlineManager.isOnline()) {
      queryClient.clear();
    }
    onRestart();
  }

  return (
    <StateView
      icon={TriangleAlert}
      tone="failed"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.crash.restart'), onPress: restartApp }}
    />
  );
}
