import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design';
import { useFormatters } from '../../runtime';
import { useOutboxCountsQuery } from './outboxQueries';
import { useIsFirstPullPending } from './useIsFirstPullPending';
import { useSyncStatus } from './useSyncStatus';

/** Appears only for a problem that a retry or a reconnection cannot resolve. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatCount } = useFormatters();
  const { isBlocked, icon, title, message } = useSyncStatus();
  const { failedCount } = useOutboxCountsQuery();
  const isFirstPullPending = useIsFirstPullPending();

  // Until the first pull has completed, FirstPullCard reports failures.
  if (isFirstPullPending) return null;
  if (isBlocked) return <Banner icon={icon} title={title} message={message} />;
  if (failedCount === 0) return null;
  return (
    <Banner
      title={t('failed.bannerTitle', {
        count: failedCount,
        formattedCount: formatCount(failedCount),
      })}
      message={t('failed.bannerMessage', { count: failedCount })}
      action={{ label: t('failed.review'), onPress: () => router.push('/sync') }}
    />
  );
}
