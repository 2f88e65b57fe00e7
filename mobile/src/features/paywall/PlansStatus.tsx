import type { UseQueryResult } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusCard } from '../../design';
import { useIsOnline } from '../../runtime';
import { NeedsConnectionCard } from './NeedsConnectionCard';

/** Explains why the paywall has no plan to offer. */
export function PlansStatus({ plansQuery }: { plansQuery: UseQueryResult }): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const isOnline = useIsOnline();

  if (!isOnline) return <NeedsConnectionCard />;
  if (plansQuery.isPending) return <StatusCard isBusy title={t('loadingPlans')} />;
  if (plansQuery.isError) {
    return (
      <StatusCard
        icon={Store}
        tone="notice"
        title={t('plansFailed.title')}
        message={t('plansFailed.message')}
        action={{ label: t('common:retry'), onPress: () => void plansQuery.refetch() }}
      />
    );
  }
  return (
    <StatusCard
      icon={Store}
      tone="neutral"
      title={t('noPlans.title')}
      message={t('noPlans.message')}
    />
  );
}
