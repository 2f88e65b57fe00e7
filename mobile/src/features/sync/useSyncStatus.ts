import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Tone } from '../../design';
import { useRuntime } from '../../runtime';
import type { SyncFailure, SyncState } from '../../sync/syncEngine';
import { useOutboxCountsQuery } from './outboxQueries';

type SyncStatus = SyncFailure | 'changesFailed' | 'syncing' | 'upToDate';

interface StatusAppearance {
  icon: LucideIcon;
  tone: Tone;
}

interface SyncStatusDescription extends StatusAppearance {
  title: string;
  message: string;
  /** True when no retry can succeed until the user acts outside the app. */
  isBlocked: boolean;
}

const STATUS_APPEARANCES: Record<SyncStatus, StatusAppearance> = {
  upToDate: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: RefreshCw, tone: 'accent' },
  changesFailed: { icon: CloudAlert, tone: 'notice' },
  offline: { icon: CloudOff, tone: 'neutral' },
  serverUnavailable: { icon: CloudOff, tone: 'notice' },
  updateRequired: { icon: CircleArrowUp, tone: 'notice' },
  storageFull: { icon: HardDrive, tone: 'notice' },
  unexpected: { icon: CloudAlert, tone: 'notice' },
};

export function useSyncStatus(): SyncStatusDescription {
  const { t } = useTranslation('sync');
  const { failedCount } = useOutboxCountsQuery();
  const status = useStore(useRuntime().syncEngine.state, (state) => getStatus(state, failedCount));
  return {
    ...STATUS_APPEARANCES[status],
    title: t(`status.${status}.title`),
    message: t(`status.${status}.message`),
    isBlocked: status === 'updateRequired' || status === 'storageFull',
  };
}

function getStatus({ failure, isSyncing }: SyncState, failedCount: number): SyncStatus {
  if (failure !== null) return failure;
  if (failedCount > 0) return 'changesFailed';
  return isSyncing ? 'syncing' : 'upToDate';
}
