import type { CompoundSummary, StageOutline, StageProgress } from '@halflight/core/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, spacing, Text, useIsNarrowLayout } from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { StageMarker, type StageState } from '../schedule/StageMarker';
import { useScheduleFormatters } from '../schedule/useScheduleFormatters';

interface StageRowProps {
  compound: CompoundSummary;
  outline: StageOutline;
  stageIndex: number;
  isProtocolActive: boolean;
}

export function StageRow({
  compound: { progress, revision },
  outline,
  stageIndex,
  isProtocolActive,
}: StageRowProps): ReactNode {
  const { t } = useTranslation(['protocols', 'schedule']);
  const isNarrow = useIsNarrowLayout();
  const { formatRest, formatStage, formatStageDates } = useScheduleFormatters();
  const number = stageIndex + 1;
  const state = getStageState(progress, stageIndex);
  const title = formatStage(outline.stage, revision.unit);
  const rest = formatRest(outline.stage);
  const name = t(state === 'finished' ? 'detail.finishedStageLabel' : 'detail.stageLabel', {
    number,
  });

  function formatPeriod(): string {
    // A stage that a paused or ended protocol has not reached does not start on its planned date.
    if (state === 'other' && !isProtocolActive) return t('detail.stageNotStarted');
    if (state === 'current' && progress.phase === 'dosing' && progress.weekCount !== null) {
      return t('schedule:progress.onlyStageWeek', {
        number: progress.weekNumber,
        total: progress.weekCount,
      });
    }
    return formatStageDates(outline.startDate, outline.endDate);
  }

  const period = formatPeriod();

  return (
    <Row
      gap="md"
      accessible
      role="group"
      aria-label={joinAccessibilityLabels([name, title, period, rest])}
    >
      <StageMarker number={number} state={state} />
      <Column fill>
        <Row
          wrap={!isNarrow}
          justify="space-between"
          style={isNarrow ? styles.stackedLine : styles.line}
        >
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

const styles = StyleSheet.create({
  line: { columnGap: spacing.sm },
  stackedLine: { flexDirection: 'column', alignItems: 'stretch' },
});
