import type { ScheduledDose } from '@halflight/core/schedule';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../design';
import { useFormatters } from '../../runtime';
import { createDoseEntry } from '../calendar/calendarDays';
import { EntryRow } from '../calendar/EntryRow';
import { RECENT_DAY_COUNT } from './homeData';

interface MissedDosesCardProps {
  doses: readonly ScheduledDose[];
  recentMissedCount: number;
}

export function MissedDosesCard({ doses, recentMissedCount }: MissedDosesCardProps): ReactNode {
  const { t } = useTranslation('home');
  const { formatDuration } = useFormatters();
  const hasSeveralMissed = recentMissedCount > 1;
  if (doses.length === 0 && !hasSeveralMissed) return null;

  return (
    <ListCard>
      {doses.map((dose) => (
        <EntryRow key={dose.id} entry={createDoseEntry(dose)} />
      ))}
      {hasSeveralMissed && (
        <ListRow
          icon={ListChecks}
          tone="neutral"
          title={t('missed.review')}
          description={t('missed.summary', {
            count: recentMissedCount,
            duration: formatDuration(RECENT_DAY_COUNT, 'days'),
          })}
          onPress={() => router.push('/missed-doses')}
        />
      )}
    </ListCard>
  );
}
