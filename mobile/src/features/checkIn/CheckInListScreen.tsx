import type { CheckIn } from '@halflight/core/records';
import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listCheckIns } from '../../db/checkInRepository';
import { ListRow, StatusCard, useIsNarrowLayout } from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useDatabaseQuery, useFormatters } from '../../runtime';
import { EntryListScreen } from '../entries/EntryListScreen';
import { getMoodIcon } from './ratings';
import { useRatingLabels } from './useRatingLabels';
import { useSideEffectLabel } from './useSideEffectLabel';

export function CheckInListScreen(): ReactNode {
  const { t } = useTranslation('checkIn');
  const checkIns = useDatabaseQuery({
    queryKey: ['checkIns'],
    tableNames: ['checkIn'],
    read: listCheckIns,
  });
  return (
    <EntryListScreen
      title={t('list.title')}
      entries={checkIns}
      renderRow={(checkIn) => <CheckInRow checkIn={checkIn} />}
      emptyState={
        <StatusCard
          icon={NotebookText}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('list.emptyAction'), onPress: () => router.dismissTo('/check-in') }}
        />
      }
    />
  );
}

function CheckInRow({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { formatDay } = useFormatters();
  const getSideEffectLabel = useSideEffectLabel();
  const listRatingLabels = useRatingLabels();
  // The three ratings need the width of the icon to stay on one line.
  const isNarrowLayout = useIsNarrowLayout();
  const lines = [
    joinLabels(listRatingLabels(checkIn)),
    checkIn.sideEffects.map(getSideEffectLabel).join(', '),
    checkIn.note,
  ];

  return (
    <ListRow
      icon={isNarrowLayout ? undefined : getMoodIcon(checkIn.mood)}
      title={formatDay(checkIn.date)}
      description={lines.filter(Boolean).join('\n')}
      onPress={() => router.push(`/check-ins/${checkIn.id}`)}
    />
  );
}
