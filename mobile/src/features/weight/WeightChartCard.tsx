import { getWeightDate, type WeightEntry } from '@halflight/core/records';
import { convertFromKg } from '@halflight/core/units';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, Figure, Row, Text } from '../../design';
import { useFormatters, useLocalePreferences } from '../../runtime';
import { useWeightChangeLabel } from './useWeightChangeLabel';
import { useWeightEntryLabel } from './useWeightEntryLabel';
import { WeightChart, type WeightChartProps } from './WeightChart';

interface WeightChartCardProps extends WeightChartProps {
  title: string;
  /** The entries of `range`, oldest first. */
  entries: readonly WeightEntry[];
  /** Rendered below the chart. */
  children?: ReactNode;
}

export function WeightChartCard({
  title,
  entries,
  children,
  ...chartProps
}: WeightChartCardProps): ReactNode {
  const { t } = useTranslation('weight');
  const { weightUnit } = useLocalePreferences();
  const { formatDate, formatNumber, formatUnit } = useFormatters();
  const getChangeLabel = useWeightChangeLabel();
  const getEntryLabel = useWeightEntryLabel();
  const [first] = entries;
  const last = entries.at(-1);
  const heading = (
    <Text role="heading" variant="caption" color="secondary">
      {title}
    </Text>
  );

  if (!first || !last) {
    return (
      <Card>
        {heading}
        <Text variant="bodyStrong">{t('noneInPeriod')}</Text>
        <Button label={t('add')} variant="tinted" onPress={() => router.push('/weights/new')} />
      </Card>
    );
  }

  const change = getChangeLabel(first.valueKg, last.valueKg);
  return (
    <Card>
      <Column>
        <Row wrap gap="sm" justify="space-between">
          <Column>
            {heading}
            <Figure
              value={formatNumber(convertFromKg(last.valueKg, weightUnit), 1)}
              unit={formatUnit(weightUnit)}
              variant="title"
            />
          </Column>
          {entries.length > 1 && (
            <Badge
              tone="accent"
              label={t('changeSince', { change, date: formatDate(getWeightDate(first)) })}
            />
          )}
        </Row>
        <WeightChart
          {...chartProps}
          summary={t('chartSummary', { first: getEntryLabel(first), last: getEntryLabel(last) })}
        />
      </Column>
      {children}
    </Card>
  );
}
