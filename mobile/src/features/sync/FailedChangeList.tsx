import { MAX_ACCOUNT_RECORD_COUNT } from '@halflight/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, SectionHeader, Text } from '../../design';
import { useAttemptWrite, useFormatters, useRuntime } from '../../runtime';
import { retryAllFailedChanges } from '../../sync/failedChanges';
import { FailedChangeCard } from './FailedChangeCard';
import { useFailedChangesQuery, useIsAccountFullQuery } from './outboxQueries';

const MAX_VISIBLE_CHANGE_COUNT = 20;

export function FailedChangeList({ failedCount }: { failedCount: number }): ReactNode {
  const { t } = useTranslation('sync');
  const { formatCount } = useFormatters();
  const { store } = useRuntime();
  const attemptWrite = useAttemptWrite();
  const changes = useFailedChangesQuery(MAX_VISIBLE_CHANGE_COUNT);
  const isAccountFull = useIsAccountFullQuery();
  const hiddenCount = failedCount - MAX_VISIBLE_CHANGE_COUNT;
  const retryAllAction = {
    label: t('failed.retryAll'),
    onPress: () => attemptWrite(() => retryAllFailedChanges(store)),
  };

  return (
    <>
      <SectionHeader
        title={t('failed.title')}
        action={failedCount > 1 ? retryAllAction : undefined}
      />
      {isAccountFull && (
        <Banner
          message={t('failed.accountFull', { limit: formatCount(MAX_ACCOUNT_RECORD_COUNT) })}
        />
      )}
      {changes.map((change) => (
        <FailedChangeCard key={`${change.entity}/${change.id}`} change={change} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="secondary" align="center">
          {t('failed.hidden', { count: hiddenCount, formattedCount: formatCount(hiddenCount) })}
        </Text>
      )}
    </>
  );
}
