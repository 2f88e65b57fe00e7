import type { ProtocolStatus } from '@halflight/core/records';
import type { CompoundSummary, StageOutline } from '@halflight/core/schedule';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Text, type Tone } from '../../design';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { CompoundHeader } from '../schedule/CompoundHeader';
import { StageProgressBar } from '../schedule/StageProgressBar';
import { useScheduleFormatters } from '../schedule/useScheduleFormatters';
import { StageRow } from './StageRow';

const STATUS_TONES: Record<ProtocolStatus | 'complete', Tone> = {
  active: 'success',
  paused: 'notice',
  ended: 'neutral',
  complete: 'accent',
};

interface CompoundPlanCardProps {
  compound: CompoundSummary;
  outlines: readonly StageOutline[];
  status: ProtocolStatus;
}

export function CompoundPlanCard({ compound, outlines, status }: CompoundPlanCardProps): ReactNode {
  const { t } = useTranslation('protocols');
  const { formatDuration } = useFormatters();
  const { formatProgress } = useScheduleFormatters();
  const { getCompound, getCompoundColor } = useCompounds();
  const { protocolCompound, progress, revision } = compound;
  const { compoundId, reminderOn, reminderLeadMin } = protocolCompound;
  const displayedStatus =
    status === 'active' && progress.phase === 'complete' ? 'complete' : status;

  function formatReminder(): string {
    if (!reminderOn || displayedStatus !== 'active') return t('detail.reminderOff');
    if (reminderLeadMin === 0) return t('detail.reminderAtTime');
    return t('detail.reminderBefore', { duration: formatDuration(reminderLeadMin, 'minutes') });
  }

  return (
    <Card>
      <CompoundHeader
        compound={getCompound(compoundId)}
        description={formatReminder()}
        trailing={
          <Badge label={t(`status.${displayedStatus}`)} tone={STATUS_TONES[displayedStatus]} />
        }
      />
      <StageProgressBar progress={progress} color={getCompoundColor(compoundId).color} />
      {(revision.isRepeating || progress.phase === 'resting') && (
        <Text variant="captionStrong">{formatProgress(progress)}</Text>
      )}
      {outlines.map((outline, stageIndex) => (
        <StageRow
          key={outline.stage.id}
          compound={compound}
          outline={outline}
          stageIndex={stageIndex}
          isProtocolActive={status === 'active'}
        />
      ))}
      {revision.isRepeating && <Badge icon={Repeat} label={t('detail.repeats')} />}
    </Card>
  );
}
