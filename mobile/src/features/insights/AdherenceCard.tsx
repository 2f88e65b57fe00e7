import { roundRatio, type Adherence } from '@halflight/core/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Figure, Row, Text, useTheme } from '../../design';
import { ProgressRing } from '../../design/charts';
import { useFormatters } from '../../runtime';
import { SummaryCard } from './SummaryCard';

export function AdherenceCard({ adherence }: { adherence: Adherence }): ReactNode {
  const { ratio, takenCount, dueCount, skippedCount } = adherence;
  const { t } = useTranslation('insights');
  const { tones } = useTheme();
  const { formatCount, formatPercent } = useFormatters();

  return (
    <SummaryCard title={t('adherence.title')}>
      {ratio === null ? (
        <Text variant="caption">{t('adherence.none')}</Text>
      ) : (
        <Row wrap gap="xs" justify="space-between">
          <Column>
            <Figure value={formatPercent(roundRatio(ratio))} variant="title" />
            <Text variant="caption" color="secondary">
              {t('progress', { done: formatCount(takenCount), total: formatCount(dueCount) })}
            </Text>
          </Column>
          <ProgressRing ratio={ratio} tone={tones.success} size={52} />
        </Row>
      )}
      {skippedCount > 0 && (
        <Text variant="caption" color="secondary">
          {t('adherence.skipped', { count: skippedCount })}
        </Text>
      )}
    </SummaryCard>
  );
}
