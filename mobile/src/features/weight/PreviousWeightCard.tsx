import type { Instant } from '@halflight/core/time';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findPreviousWeightEntry } from '../../db/weightEntryRepository';
import { Badge, ListCard, ListRow } from '../../design';
import { useDatabaseQuery } from '../../runtime';
import { useWeightChangeLabel } from './useWeightChangeLabel';
import { useWeightEntryLabel } from './useWeightEntryLabel';

interface PreviousWeightCardProps {
  entryId: string;
  measuredAt: Instant;
  /** Null while the field has no valid weight. */
  enteredKg: number | null;
}

/** Shows the entry before the one in the form, and the change since then. */
export function PreviousWeightCard({
  entryId,
  measuredAt,
  enteredKg,
}: PreviousWeightCardProps): ReactNode {
  const { t } = useTranslation('weight');
  const getChangeLabel = useWeightChangeLabel();
  const getEntryLabel = useWeightEntryLabel();
  const previousEntry = useDatabaseQuery({
    queryKey: ['previousWeightEntry', measuredAt, entryId],
    tableNames: ['weightEntry'],
    read: (database) => findPreviousWeightEntry(database, measuredAt, entryId),
  });
  if (!previousEntry) return null;

  return (
    <ListCard>
      <ListRow
        icon={Scale}
        title={t('previousEntry')}
        description={getEntryLabel(previousEntry)}
        badge={
          enteredKg !== null && (
            <Badge tone="accent" label={getChangeLabel(previousEntry.valueKg, enteredKg)} />
          )
        }
      />
    </ListCard>
  );
}
