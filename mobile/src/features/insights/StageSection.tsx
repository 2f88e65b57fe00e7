import {
  MIN_RATE_DAY_COUNT,
  MIN_RATE_WEIGHT_COUNT,
  type StageSummary,
} from '@halflight/core/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, EqualColumns, Row, SectionHeader, Text } from '../../design';
import { useFormatters } from '../../runtime';
import { RecentItems } from './RecentItems';
import { Statistic } from './Statistic';
import { useStageText } from './useStageText';

export function StageSection({ stages }: { stages: readonly StageSummary[] }): ReactNode {
  const { t } = useTranslation('insights');
  return (
    <>
      <SectionHeader title={t('stages.title')} />
      {stages.length === 0 && (
        <Card>
          <Text color="secondary">{t('stages.empty')}</Text>
        </Card>
      )}
      <RecentItems
        items={stages}
        renderItem={(stage) => <StageCard key={stage.startDate} stage={stage} />}
        showEarlierLabel={t('stages.showEarlier')}
      />
    </>
  );
}

function StageCard({ stage }: { stage: StageSummary }): ReactNode {
  const { t } = useTranslation('insights');
  const { formatAmount, formatDateRange } = useFormatters();
  const { name, weightChange, weightRate, minutes, sets } = useStageText(stage);

  return (
    <Card>
      <Column>
        <Row wrap gap="sm" justify="space-between">
          <Text role="heading" variant="bodyStrong">
            {name}
          </Text>
          <Badge tone="accent" label={formatAmount(stage.quantity)} />
        </Row>
        <Text variant="caption" color="secondary">
          {formatDateRange(stage)}
        </Text>
      </Column>
      <Column gap="sm">
        <EqualColumns>
          <Statistic label={t('stages.weightChange')} {...weightChange} />
          <Statistic label={t('stages.weightRate')} {...weightRate} />
        </EqualColumns>
        <EqualColumns>
          <Statistic label={t('stages.minutes')} {...minutes} />
          <Statistic label={t('stages.sets')} {...sets} />
        </EqualColumns>
      </Column>
      {weightRate.isMissing && (
        <Text variant="caption" color="secondary">
          {t('stages.rateMinimum', {
            weightCount: MIN_RATE_WEIGHT_COUNT,
            dayCount: MIN_RATE_DAY_COUNT,
          })}
        </Text>
      )}
    </Card>
  );
}
