import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StatusCard, type Action } from '../../design';
import { useFormatters, useRuntime } from '../../runtime';
import { useSyncRefresh } from './useSyncRefresh';
import { useSyncStatus } from './useSyncStatus';

/** Replaces the content of a screen while `useIsFirstPullPending()` is true. Logging stays available. */
export function FirstPullCard(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { formatCount } = useFormatters();
  const { failure, pulledRecordCount } = useStore(useRuntime().syncEngine.state);
  const { isBlocked, icon, tone, title, message } = useSyncStatus();
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const logDoseAction: Action = {
    label: t('firstPull.logDose'),
    onPress: () => router.push('/log-dose'),
  };

  if (failure === null || isRefreshing) {
    const progress = t('firstPull.progress', {
      count: pulledRecordCount,
      formattedCount: formatCount(pulledRecordCount),
    });
    return (
      <StatusCard
        isBusy
        title={t('firstPull.title')}
        message={pulledRecordCount === 0 ? t('firstPull.starting') : progress}
        secondaryAction={logDoseAction}
      />
    );
  }

  const interruptionKey = failure === 'offline' ? 'firstPull.offline' : 'firstPull.failed';
  return (
    <StatusCard
      icon={icon}
      tone={tone}
      title={isBlocked ? title : t('firstPull.interruptedTitle')}
      message={isBlocked ? message : t(interruptionKey)}
      action={{ label: t('common:retry'), onPress: onRefresh }}
      secondaryAction={logDoseAction}
    />
  );
}
