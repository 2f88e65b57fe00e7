import type { LevelEstimate } from '@halflight/core/levels';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, EqualColumns, Figure, Text, Touchable } from '../../design';
import { Sparkline } from '../../design/charts';
import { joinAccessibilityLabels, joinLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { EstimateBadge } from '../levels/EstimateBadge';
import { listChartSeries } from '../levels/levelChartSeries';
import type { LevelSummary } from './homeData';

export function LevelSummaryCard({ summaries }: { summaries: readonly LevelSummary[] }): ReactNode {
  const { t } = useTranslation(['home', 'levels']);
  const { formatUnit } = useFormatters();
  return (
    <Card>
      {summaries.flatMap(({ compound, estimates }) =>
        estimates.map((estimate) => (
          <LevelRow
            key={`${compound.id}:${estimate.unit}`}
            compoundId={compound.id}
            title={joinLabels([
              t('level', { compound: compound.name }),
              estimates.length > 1 && t('levels:dosesInUnit', { unit: formatUnit(estimate.unit) }),
            ])}
            estimate={estimate}
          />
        )),
      )}
      <EstimateBadge />
    </Card>
  );
}

interface LevelRowProps {
  compoundId: string;
  title: string;
  estimate: LevelEstimate;
}

function LevelRow({ compoundId, title, estimate }: LevelRowProps): ReactNode {
  const { t } = useTranslation('levels');
  const { formatEstimate, formatUnit } = useFormatters();
  const { getCompoundColor } = useCompounds();
  const value = formatEstimate(estimate.currentPoint.value);
  const unit = formatUnit(estimate.unit, estimate.currentPoint.value);
  const futureLine = estimate.projectedPoints.length > 0 ? 'projected' : 'decay';

  function openLevels(): void {
    router.navigate({ pathname: '/levels', params: { compoundId } });
  }

  return (
    <Touchable
      aria-label={joinAccessibilityLabels([
        title,
        t('estimatedAmount', { value, unit }),
        t('estimateLabel'),
      ])}
      onPress={openLevels}
    >
      <EqualColumns>
        <Column>
          <Text variant="caption" color="secondary">
            {title}
          </Text>
          <Figure variant="title" value={value} unit={unit} />
        </Column>
        <Sparkline
          isZeroBased
          domain={estimate.window}
          series={listChartSeries(estimate, ['logged', futureLine])}
          nowPoint={estimate.currentPoint}
          color={getCompoundColor(compoundId).color}
          height={58}
        />
      </EqualColumns>
    </Touchable>
  );
}
