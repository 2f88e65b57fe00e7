import { sortBy } from '@halflight/core/collections';
import type { ProtocolSummary } from '@halflight/core/schedule';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../design';
import { ProtocolCard } from './ProtocolCard';

/** Active protocols, then paused and ended ones. Renders nothing when there are none. */
export function ProtocolCardList({
  summaries,
}: {
  summaries: readonly ProtocolSummary[];
}): ReactNode {
  const { t } = useTranslation('protocols');
  if (summaries.length === 0) return null;

  const activeSummaries = summaries.filter(({ status }) => status === 'active');
  const inactiveSummaries = sortBy(
    summaries.filter(({ status }) => status !== 'active'),
    ({ status }) => (status === 'paused' ? 0 : 1),
  );

  return (
    <>
      <SectionHeader
        title={t('list.title')}
        action={{
          label: t('list.new'),
          accessibilityLabel: t('list.newLabel'),
          icon: Plus,
          onPress: () => router.push('/protocols/new'),
        }}
      />
      {activeSummaries.map((summary) => (
        <ProtocolCard key={summary.protocol.id} summary={summary} />
      ))}
      {activeSummaries.length > 0 && inactiveSummaries.length > 0 && (
        <SectionHeader title={t('list.inactiveTitle')} />
      )}
      {inactiveSummaries.map((summary) => (
        <ProtocolCard key={summary.protocol.id} summary={summary} />
      ))}
    </>
  );
}
