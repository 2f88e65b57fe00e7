import type { StageSummary } from '@halflight/core/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row, Text, useHasLargeText } from '../../design';
import { useFormatters } from '../../runtime';
import { useStageText } from './useStageText';

const MAX_ROW_COUNT = 4;

/** The weekly rates of the latest stages, one line each, labelled like the chart's bands. */
export function StageComparison({ stages }: { stages: readonly StageSummary[] }): ReactNode {
  const { t } = useTranslation('insights');
  // Three columns of large text do not fit, and the stage cards have the same figures.
  const hasLargeText = useHasLargeText();
  if (stages.length === 0 || hasLargeText) return null;
  return (
    <Column gap="sm">
      <Divider />
      <Row accessible gap="sm">
        <Text variant="caption" color="secondary" style={styles.amount}>
          {t('stages.dose')}
        </Text>
        {[t('stages.weightRate'), t('stages.minutes')].map((title) => (
          <Text key={title} variant="caption" color="secondary" align="right" style={styles.rate}>
            {title}
          </Text>
        ))}
      </Row>
      {stages.slice(-MAX_ROW_COUNT).map((stage) => (
        <StageRow key={stage.startDate} stage={stage} />
      ))}
    </Column>
  );
}

function StageRow({ stage }: { stage: StageSummary }): ReactNode {
  const { formatAmount } = useFormatters();
  const { weightRate, minutes } = useStageText(stage);
  return (
    <Row accessible gap="sm">
      <Text variant="captionStrong" style={styles.amount}>
        {formatAmount(stage.quantity)}
      </Text>
      {[weightRate, minutes].map(({ value, isMissing }, index) => (
        <Text
          key={index}
          variant={isMissing ? 'caption' : 'captionStrong'}
          color={isMissing ? 'secondary' : 'text'}
          align="right"
          style={styles.rate}
        >
          {value}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Yoga would otherwise shrink the amount below its width and break it between two characters.
  amount: { flexGrow: 1, flexShrink: 0 },
  rate: { flexBasis: '36%' },
});
