import {
  listNextDoses,
  type ProtocolSummary,
  type ScheduledDose,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import { getToday } from '@halflight/core/time';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, SectionHeader, StatusCard } from '../../design';
import { useClock, useFormatters } from '../../runtime';
import { DoseActionSheet } from '../doseActions/DoseActionSheet';
import { UpcomingDoseRow } from '../schedule/UpcomingDoseRow';

export const NEXT_DOSE_COUNT = 5;
const EMPTY_STATE_ICONS = { active: CircleCheck, paused: Pause, ended: Flag };

interface NextDosesSectionProps {
  records: ScheduleRecords;
  summary: ProtocolSummary;
}

export function NextDosesSection({ records, summary }: NextDosesSectionProps): ReactNode {
  const { t } = useTranslation('protocols');
  const { formatDay } = useFormatters();
  const clock = useClock();
  const [selectedDoseId, setSelectedDoseId] = useState<string | null>(null);

  const { protocol, status, compounds } = summary;
  const doses = listNextDoses(records, { count: NEXT_DOSE_COUNT, protocolId: protocol.id }, clock);
  const selectedDose = doses.find(({ id }) => id === selectedDoseId);
  const editAction = {
    label: t('detail.edit'),
    onPress: () => router.push(`/protocols/${protocol.id}/edit`),
  };

  function getBadgeLabel(dose: ScheduledDose): string | undefined {
    if (dose.date <= getToday(clock)) return formatDay(dose.date);
    const { protocolCompoundId } = dose;
    const previousDose = doses.findLast(
      (other) => other.protocolCompoundId === protocolCompoundId && other.dueAt < dose.dueAt,
    );
    const compound = compounds.find(
      ({ protocolCompound }) => protocolCompound.id === protocolCompoundId,
    );
    const previousStageIndex = previousDose?.stageIndex ?? compound?.progress.stageIndex;
    const isStageStart = !dose.hasConflict && previousStageIndex !== dose.stageIndex;
    return isStageStart ? t('detail.stageStarts', { number: dose.stageIndex + 1 }) : undefined;
  }

  return (
    <>
      <SectionHeader
        title={
          doses.length > 0 ? t('detail.nextDoses', { count: doses.length }) : t('detail.doses')
        }
        action={{
          label: t('detail.history'),
          onPress: () => router.push(`/history?protocolId=${protocol.id}`),
        }}
      />
      {doses.length > 0 ? (
        <ListCard>
          {doses.map((dose) => (
            <UpcomingDoseRow
              key={dose.id}
              dose={dose}
              hasCompoundName={compounds.length > 1}
              badgeLabel={getBadgeLabel(dose)}
              onPress={() => setSelectedDoseId(dose.id)}
            />
          ))}
        </ListCard>
      ) : (
        <StatusCard
          icon={EMPTY_STATE_ICONS[status]}
          tone={status === 'active' ? 'accent' : 'neutral'}
          title={t(`empty.${status}.title`)}
          message={t(`empty.${status}.message`)}
          secondaryAction={status === 'active' ? editAction : undefined}
        />
      )}
      {selectedDose && (
        <DoseActionSheet dose={selectedDose} onClose={() => setSelectedDoseId(null)} />
      )}
    </>
  );
}
