import { convertToLocalDateTime } from '@halflight/core/time';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ListCard, ListRow, StackScreen, StatusCard, useAnnouncement } from '../../design';
import { useFormatters, useRegionalSettings, useRuntime } from '../../runtime';
import { FailedChangeList } from './FailedChangeList';
import { useOutboxCountsQuery } from './outboxQueries';
import { useSyncRefresh } from './useSyncRefresh';
import { useSyncStatus } from './useSyncStatus';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation('sync');
  const { formatCount, formatDayAndTime } = useFormatters();
  const { timeZone } = useRegionalSettings();
  const lastSyncedAt = useStore(useRuntime().syncEngine.state, (state) => state.lastSyncedAt);
  const { icon, tone, title, message } = useSyncStatus();
  const { totalCount, failedCount } = useOutboxCountsQuery();
  const refresh = useSyncRefresh();
  const pendingCount = totalCount - failedCount;
  useAnnouncement(title);

  return (
    <StackScreen
      title={t('title')}
      refresh={refresh}
      footer={
        <Button
          icon={RefreshCw}
          label={t('syncNow')}
          isBusy={refresh.isRefreshing}
          onPress={refresh.onRefresh}
        />
      }
    >
      <StatusCard icon={icon} tone={tone} title={title} message={message} />
      <ListCard>
        <ListRow
          icon={Clock}
          title={t('lastSynced')}
          description={
            lastSyncedAt === null
              ? t('neverSynced')
              : formatDayAndTime(convertToLocalDateTime(lastSyncedAt, timeZone))
          }
        />
        <ListRow
          icon={CloudUpload}
          title={t('waitingChanges')}
          description={pendingCount === 0 ? t('noWaitingChanges') : formatCount(pendingCount)}
        />
      </ListCard>
      {failedCount > 0 && <FailedChangeList failedCount={failedCount} />}
    </StackScreen>
  );
}
