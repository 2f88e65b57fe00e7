import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The router's own boundary would not catch an error in a sheet, which renders outside the routes. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <FailureScreen
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
