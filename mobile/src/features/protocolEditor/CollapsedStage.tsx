import type { Stage } from '@halflight/core/records';
import type { StageOutline } from '@halflight/core/schedule';
import type { DoseUnit } from '@halflight/core/units';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, spacing, useHasLargeText, useTheme } from '../../design';
import { joinAccessibilityLabels, joinLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { StageMarker } from '../schedule/StageMarker';
import { useScheduleFormatters } from '../schedule/useScheduleFormatters';

interface CollapsedStageProps {
  number: number;
  stage: Stage;
  unit: DoseUnit;
  outline: StageOutline | undefined;
  onExpand: () => void;
}

export function CollapsedStage({
  number,
  stage,
  unit,
  outline,
  onExpand,
}: CollapsedStageProps): ReactNode {
  const { t } = useTranslation('protocolEditor');
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { formatDuration } = useFormatters();
  const { formatRest, formatStage, formatStageDates } = useScheduleFormatters();
  const title = formatStage(stage, unit);
  const description = joinLabels([
    stage.durationWeeks === null
      ? t('stage.ongoing')
      : formatDuration(stage.durationWeeks, 'weeks'),
    outline !== undefined && formatStageDates(outline.startDate, outline.endDate),
    formatRest(stage),
  ]);

  return (
    <View style={styles.container}>
      <ListRow
        leading={<StageMarker number={number} state="other" />}
        title={title}
        description={description}
        trailing={!hasLargeText && <ChevronDown size={20} color={colors.text} />}
        accessibilityLabel={joinAccessibilityLabels([
          t('stage.title', { number }),
          title,
          description,
        ])}
        onPress={onExpand}
      />
    </View>
  );
}

/** The card's gap already provides the row's vertical padding. */
const styles = StyleSheet.create({
  container: { marginVertical: -spacing.md, marginRight: spacing.md },
});
