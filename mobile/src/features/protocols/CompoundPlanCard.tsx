import type { ProtocolStatus } from '@halflight/core/records';
import type { CompoundSummary, StageOutline, StageProgress } from '@halflight/core/schedule';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, Row, spacing, Text, type Tone } from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { CompoundHeader } from '../schedule/CompoundHeader';
import { StageMarker, type StageState } from '../schedule/StageMarker';
import { StageProgressBar } from '../schedule/StageProgressBar';
import { useScheduleFormatters } from '../schedule/useScheduleFormatters';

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
        />
      ))}
      {revision.isRepeating && <Badge icon={Repeat} label={t('detail.repeats')} />}
    </Card>
  );
}

interface StageRowProps {
  compound: CompoundSummary;
  outline: StageOutline;
  stageIndex: number;
}

function StageRow({
  compound: { progress, revision },
  outline,
  stageIndex,
}: StageRowProps): ReactNode {
  const { t } = useTranslation(['protocols', 'schedule']);
  const { formatRest, formatStage, formatStageDates } = useScheduleFormatters();
  const number = stageIndex + 1;
  const state = getStageState(progress, stageIndex);
  const title = formatStage(outline.stage, revision.unit);
  const rest = formatRest(outline.stage);
  const period =
    state === 'current' && progress.phase === 'dosing' && progress.weekCount !== null
      ? t('schedule:progress.onlyStageWeek', {
          number: progress.weekNumber,
          total: progress.weekCount,
        })
      : formatStageDates(outline.startDate, outline.endDate);
  const name = t(state === 'finished' ? 'detail.finishedStageLabel' : 'detail.stageLabel', {
    number,
  });

  return (
    <Row
      gap="md"
      accessible
      role="group"
      aria-label={joinAccessibilityLabels([name, title, period, rest])}
    >
      <StageMarker number={number} state={state} />
      <Column fill>
        <Row wrap justify="space-between" style={styles.line}>
          <Text variant={state === 'current' ? 'bodyStrong' : 'body'}>{title}</Text>
          <Text variant="caption" color="secondary">
            {period}
          </Text>
        </Row>
        {rest !== null && (
          <Text variant="caption" color="secondary">
            {rest}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function getStageState(
  { phase, stageIndex: currentIndex }: StageProgress,
  stageIndex: number,
): StageState {
  if (phase === 'complete' || stageIndex < currentIndex) return 'finished';
  return phase !== 'notStarted' && stageIndex === currentIndex ? 'current' : 'other';
}

const styles = StyleSheet.create({ line: { columnGap: spacing.sm } });
