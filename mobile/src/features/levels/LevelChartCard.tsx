import type { LevelEstimate, LevelPoint } from '@halflight/core/levels';
import { convertToLocalDateTime } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Figure, Row, spacing, Text, type ColorPair } from '../../design';
import { LineSwatch, TimeChart } from '../../design/charts';
import { joinLabels } from '../../i18n/labels';
import { useFormatters, useRegionalSettings } from '../../runtime';
import { EstimateBadge } from './EstimateBadge';
import { LEVEL_LINES, LINE_VARIANTS, listChartSeries } from './levelChartSeries';

interface LevelChartCardProps {
  title: string;
  estimate: LevelEstimate;
  tone: ColorPair;
}

export function LevelChartCard({ title, estimate, tone }: LevelChartCardProps): ReactNode {
  const { t } = useTranslation('levels');
  const { timeZone } = useRegionalSettings();
  const {
    formatDate,
    formatDateRange,
    formatDayAndTime,
    formatEstimate,
    formatNumber,
    formatUnit,
  } = useFormatters();
  const { unit, window, currentPoint, pastPoints, decayPoints, projectedPoints } = estimate;
  const hasProjection = projectedPoints.length > 0;
  const lines = LEVEL_LINES.filter((line) => hasProjection || line !== 'projected');

  function formatLevel(value: number): string {
    return t('estimatedAmount', { value: formatEstimate(value), unit: formatUnit(unit, value) });
  }

  function describePoint({ time, value }: LevelPoint): string {
    const reading = joinLabels([
      formatLevel(value),
      formatDayAndTime(convertToLocalDateTime(time, timeZone)),
    ]);
    if (time <= window.now) return reading;
    return [reading, t(hasProjection ? 'legend.projected' : 'legend.decay')].join('\n');
  }

  const summary = t('chartSummary', {
    compound: title,
    dates: formatDateRange(window),
    current: formatLevel(currentPoint.value),
    peak: formatLevel(Math.max(...pastPoints.map(({ value }) => value))),
  });

  return (
    <Card>
      <Column>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {t('currentAmount')}
        </Text>
        <Row wrap gap="xs" justify="space-between" style={styles.figure}>
          <Figure
            value={formatEstimate(currentPoint.value)}
            unit={formatUnit(unit, currentPoint.value)}
          />
          <EstimateBadge />
        </Row>
      </Column>
      <TimeChart
        isZeroBased
        domain={window}
        timeZone={timeZone}
        tone={tone}
        series={listChartSeries(estimate, lines)}
        markers={[
          ...estimate.loggedTimes.map((time) => ({ time, isFilled: true })),
          ...estimate.scheduledTimes.map((time) => ({ time, isFilled: false })),
        ]}
        nowPoint={currentPoint}
        formatDate={formatDate}
        formatValue={formatNumber}
        summary={summary}
        readablePoints={[...pastPoints, ...(hasProjection ? projectedPoints : decayPoints)]}
        describePoint={describePoint}
      />
      <Row aria-hidden wrap style={styles.legend}>
        {lines.map((line) => (
          <Row key={line} gap="xs">
            <LineSwatch variant={LINE_VARIANTS[line]} color={tone.color} />
            <Text variant="caption" color="secondary">
              {t(`legend.${line}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { marginTop: spacing.xs },
  legend: { columnGap: spacing.lg, rowGap: spacing.xs },
});
