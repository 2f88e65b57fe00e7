import type { InjectionSite } from '@halflight/core/records';
import { RECENT_SITE_DAYS } from '@halflight/core/sites';
import Circle from 'lucide-react-native/icons/circle';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Row, SegmentedControl, Text, useTheme } from '../../design';
import { useFormatters } from '../../runtime';
import { BodyDiagram } from './BodyDiagram';
import type { SiteAppearance } from './BodyFigure';
import { BODY_VIEWS, type BodyView } from './bodyGeometry';
import { getRelativeFrequency, type SiteSummary } from './siteSummaries';

export function SiteMapCard({ summaries }: { summaries: readonly SiteSummary[] }): ReactNode {
  const { t } = useTranslation('sites');
  const { colors } = useTheme();
  const { formatCount } = useFormatters();
  const [view, setView] = useState<BodyView>('front');

  function getAppearance(site: InjectionSite): SiteAppearance {
    const summary = summaries.find((candidate) => candidate.site === site);
    if (!summary) throw new Error(`summaries has no entry for site ${site}`);
    return {
      caption: t('map.doseCount', {
        count: summary.doseCount,
        value: formatCount(summary.doseCount),
      }),
      isRecent: summary.isRecent,
      intensity: getRelativeFrequency(summary, summaries),
      isSelected: false,
    };
  }

  return (
    <Card>
      <SegmentedControl
        label={t('views.label')}
        options={BODY_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <BodyDiagram view={view} getAppearance={getAppearance} />
      <Divider />
      <Column gap="xs">
        <LegendItem label={t('map.frequencyLegend')}>
          <Circle size={14} color={colors.accent} fill={colors.accent} />
        </LegendItem>
        <LegendItem label={t('map.recentLegend', { dayCount: RECENT_SITE_DAYS })}>
          <Clock size={14} color={colors.notice} />
        </LegendItem>
      </Column>
    </Card>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="sm">
      {children}
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}
