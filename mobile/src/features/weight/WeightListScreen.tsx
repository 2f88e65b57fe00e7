import type { WeightEntry } from '@halflight/core/records';
import { convertToLocalDateTimeAtOffset } from '@halflight/core/time';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listWeightEntries } from '../../db/weightEntryRepository';
import { ListRow, StatusCard } from '../../design';
import { useDatabaseQuery, useFormatters } from '../../runtime';
import { EntryListScreen } from '../entries/EntryListScreen';
import { useWeightChangeLabel } from './useWeightChangeLabel';
import { WeightOverview } from './WeightOverview';

export function WeightListScreen(): ReactNode {
  const { t } = useTranslation('weight');
  const entries = useDatabaseQuery({
    queryKey: ['weightEntries'],
    tableNames: ['weightEntry'],
    read: listWeightEntries,
  });
  const addAction = { label: t('add'), onPress: (): void => router.push('/weights/new') };

  return (
    <EntryListScreen
      title={t('title')}
      header={<WeightOverview />}
      entries={entries}
      renderRow={(entry, index) => <WeightRow entry={entry} previousEntry={entries[index + 1]} />}
      addAction={addAction}
      emptyState={
        <StatusCard
          icon={Scale}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}

interface WeightRowProps {
  entry: WeightEntry;
  previousEntry: WeightEntry | undefined;
}

function WeightRow({ entry, previousEntry }: WeightRowProps): ReactNode {
  const { id, valueKg, measuredAt, utcOffsetMinutes } = entry;
  const { formatDayAndTime, formatWeight } = useFormatters();
  const getChangeLabel = useWeightChangeLabel();
  return (
    <ListRow
      title={formatWeight(valueKg)}
      description={formatDayAndTime(convertToLocalDateTimeAtOffset(measuredAt, utcOffsetMinutes))}
      value={previousEntry && getChangeLabel(previousEntry.valueKg, valueKg)}
      onPress={() => router.push(`/weights/${id}`)}
    />
  );
}
