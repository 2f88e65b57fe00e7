import { sumBy } from '@halflight/core/collections';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportOutline } from '../../db/reportRepository';
import { Banner, Card, Column, Row, Text, useTheme, useIsNarrowLayout } from '../../design';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { PageIllustration } from './PageIllustration';

/** About 25 pages of doses. */
const LONG_REPORT_LOG_COUNT = 1000;

export function OutlineCard({ compounds, weightCount, checkInCount }: ReportOutline): ReactNode {
  const { t } = useTranslation('report');
  const { colors } = useTheme();
  const { formatCount } = useFormatters();
  const { getCompound } = useCompounds();
  const isNarrowLayout = useIsNarrowLayout();

  const logCount = sumBy(compounds, (compound) => compound.logCount);
  const hasLevels = compounds.some(
    (compound) => compound.logCount > 0 && getCompound(compound.compoundId).halfLifeHours !== null,
  );
  const describeCount = (key: 'doses' | 'weights' | 'checkIns', count: number): string | false =>
    count > 0 && t(`outline.${key}`, { count, value: formatCount(count) });
  const items = [
    t('outline.summary'),
    compounds.some(({ isScheduled }) => isScheduled) && t('outline.protocols'),
    describeCount('doses', logCount),
    describeCount('weights', weightCount),
    describeCount('checkIns', checkInCount),
    hasLevels && t('outline.levels'),
  ].filter((item) => item !== false);

  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {t('outline.title')}
      </Text>
      <Row gap="md">
        <Column fill gap="xs">
          {items.map((item) => (
            <Row key={item} gap="sm">
              <Check size={14} strokeWidth={3} color={colors.accent} />
              <Column fill>
                <Text variant="caption" color="secondary">
                  {item}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
        {!isNarrowLayout && <PageIllustration />}
      </Row>
      {logCount > LONG_REPORT_LOG_COUNT && <Banner message={t('longReport')} />}
    </Card>
  );
}
