import type { StageSummary } from '@halflight/core/insights';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../design';
import { useFormatters } from '../../runtime';
import { useStageText } from './useStageText';

const MAX_ROW_COUNT = 4;

/** The weekly rates of the latest stages, one line each, labelled like the chart's bands. */
export function StageComparison({ stages }: { stages: readonly StageSummary[] }): ReactNode {
  return stages
    .slice(-MAX_ROW_COUNT)
    .map((stage) => <StageRow key={stage.startDate} stage={stage} />);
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
  amount: { flex: 3 },
  rate: { flex: 5 },
});
