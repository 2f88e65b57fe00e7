import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen, StatusCard } from '../../design';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { ScheduleConflictCards } from '../protocols/ScheduleConflictCards';
import { useProtocolSummariesQuery, useScheduleConflictsQuery } from '../schedule/scheduleQueries';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { ProtocolForm } from './ProtocolForm';
import { convertToProtocolValues } from './protocolValues';

export function EditProtocolScreen(): ReactNode {
  const { t } = useTranslation('protocolEditor');
  const { id } = useLocalSearchParams<{ id: string }>();
  const formatters = useFormatters();
  const { getCompound } = useCompounds();
  const summary = useProtocolSummariesQuery().find(({ protocol }) => protocol.id === id);

  // The form pre-fills amounts, so it opens only without a conflict. A later one keeps it open.
  const hasConflict = useScheduleConflictsQuery().some(
    ({ protocolCompound }) => protocolCompound.protocolId === id,
  );
  const [isFormOpen, setIsFormOpen] = useState(!hasConflict);
  if (!isFormOpen && !hasConflict) setIsFormOpen(true);

  if (!summary) return <NotFoundScreen />;
  if (isFormOpen && summary.status !== 'ended') {
    const initialValues = convertToProtocolValues(summary, getCompound, formatters);
    return <ProtocolForm initialValues={initialValues} isNew={false} />;
  }

  return (
    <StackScreen title={t('editTitle')} dismissal="close">
      {summary.status === 'ended' ? (
        <StatusCard
          icon={Flag}
          tone="neutral"
          title={t('ended.title')}
          message={t('ended.message')}
          action={{ label: t('newTitle'), onPress: () => router.replace('/protocols/new') }}
        />
      ) : (
        <ScheduleConflictCards protocolId={id} />
      )}
    </StackScreen>
  );
}
