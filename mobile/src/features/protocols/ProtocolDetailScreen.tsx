import { listStageOutlines, summarizeProtocols } from '@halflight/core/schedule';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, navigateBack, StackScreen } from '../../design';
import { useClock } from '../../runtime';
import { useCurrentScheduleRecordsQuery } from '../schedule/scheduleQueries';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { CompoundPlanCard } from './CompoundPlanCard';
import { NextDosesSection } from './NextDosesSection';
import { ProtocolActions } from './ProtocolActions';
import { ScheduleConflictCards } from './ScheduleConflictCards';

export function ProtocolDetailScreen(): ReactNode {
  const { t } = useTranslation('protocols');
  const { id } = useLocalSearchParams<{ id: string }>();
  const records = useCurrentScheduleRecordsQuery();
  const clock = useClock();
  const summary = summarizeProtocols(records, clock).find(({ protocol }) => protocol.id === id);
  // The screen stays mounted during its exit animation, which must not show "not found".
  const [isDeleted, setIsDeleted] = useState(false);
  if (!summary) return isDeleted ? null : <NotFoundScreen />;

  const { protocol, status, compounds } = summary;

  function leaveAfterDeletion(): void {
    setIsDeleted(true);
    navigateBack();
  }

  return (
    <StackScreen
      title={protocol.name}
      headerAction={
        status !== 'ended' && (
          <IconButton
            icon={Pencil}
            label={t('detail.edit')}
            onPress={() => router.push(`/protocols/${id}/edit`)}
          />
        )
      }
      footer={
        <ProtocolActions records={records} summary={summary} onDeleted={leaveAfterDeletion} />
      }
    >
      <ScheduleConflictCards protocolId={id} />
      {compounds
        .filter(({ hasConflict }) => !hasConflict)
        .map((compound) => (
          <CompoundPlanCard
            key={compound.protocolCompound.id}
            compound={compound}
            outlines={listStageOutlines(records, compound.protocolCompound.id, clock)}
            status={status}
          />
        ))}
      <NextDosesSection records={records} summary={summary} />
    </StackScreen>
  );
}
