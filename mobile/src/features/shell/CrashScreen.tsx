import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from './FailureScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <FailureScreen
      title={t('crash.title')}
      message={t('crash.message')}
      action={{ label: t('common:retry'), onPress: () => void retry() }}
    />
  );
}
