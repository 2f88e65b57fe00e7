import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusCard } from '../../design';
import { useIsOnline, useRuntime } from '../../runtime';
import { refreshEntitlement } from './useEntitlement';

/** Offers a retry only when the device has a network, because reconnecting retries by itself. */
export function NeedsConnectionCard({
  isConnecting = false,
}: {
  isConnecting?: boolean;
}): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const { queryClient } = useRuntime();
  const isOnline = useIsOnline();
  if (isOnline && isConnecting) return <StatusCard isBusy title={t('checking')} />;

  const retryAction = { label: t('common:retry'), onPress: () => refreshEntitlement(queryClient) };
  return (
    <StatusCard
      icon={WifiOff}
      tone="notice"
      title={t('offline.title')}
      message={t('offline.message')}
      action={isOnline ? retryAction : undefined}
    />
  );
}
