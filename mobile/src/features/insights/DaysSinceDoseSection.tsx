import {
  calculateSideEffectShare,
  roundRatio,
  type DaysSinceDoseGroup,
} from '@halflight/core/insights';
import { LIMITS } from '@halflight/core/records';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChipSelector, SectionHeader, SegmentedControl, Text } from '../../design';
import { useFormatters } from '../../runtime';
import { useSideEffectLabel } from '../checkIn/useSideEffectLabel';
import { DaysSinceDoseChart } from './DaysSinceDoseChart';

const METRICS = ['sideEffects', 'appetite'] as const;
/** Prevents a rare side effect from being magnified to the full height of the chart. */
const MIN_SHARE_SCALE = 0.5;

interface DaysSinceDoseSectionProps {
  groups: readonly DaysSinceDoseGroup[];
  /** The side effects of the period, most frequent first. */
  sideEffects: readonly string[];
}

export function DaysSinceDoseSection(props: DaysSinceDoseSectionProps): ReactNode {
  const { t } = useTranslation('insights');
  return (
    <>
      <SectionHeader title={t('daysSinceDose.title')} />
      {props.groups.length > 0 ? (
        <MetricCard {...props} />
      ) : (
        <Card>
          <Text color="secondary">{t('daysSinceDose.empty')}</Text>
          <Button
            label={t('daysSinceDose.checkIn')}
            variant="tinted"
            onPress={() => router.navigate('/check-in')}
          />
        </Card>
      )}
    </>
  );
}

function MetricCard({ groups, sideEffects }: DaysSinceDoseSectionProps): ReactNode {
  const { t } = useTranslation('insights');
  const { formatNumber } = useFormatters();
  const [metric, setMetric] = useState<(typeof METRICS)[number]>('sideEffects');
  const options = METRICS.map((value) => ({ value, label: t(`daysSinceDose.${value}`) }));

  return (
    <Card>
      <SegmentedControl
        label={t('daysSinceDose.title')}
        options={options}
        value={metric}
        onChange={setMetric}
      />
      {metric === 'sideEffects' ? (
        <SideEffectChart groups={groups} sideEffects={sideEffects} />
      ) : (
        <DaysSinceDoseChart
          caption={t('daysSinceDose.appetiteCaption')}
          averages={groups.map(({ appetite }) => appetite)}
          maxValue={LIMITS.rating.max}
          formatValue={(value) => formatNumber(value, 1)}
        />
      )}
    </Card>
  );
}

function SideEffectChart({ groups, sideEffects }: DaysSinceDoseSectionProps): ReactNode {
  const { t } = useTranslation('insights');
  const { formatPercent } = useFormatters();
  const getSideEffectLabel = useSideEffectLabel();
  const [selectedTag, setSelectedTag] = useState<string | null>(null);
  // The selected side effect can be absent from a newly chosen period.
  const sideEffect = sideEffects.find((tag) => tag === selectedTag) ?? null;
  const shares = groups.map((group) => calculateSideEffectShare(group, sideEffect));

  return (
    <>
      {sideEffects.length > 0 && (
        <ChipSelector
          options={[
            { value: null, label: t('daysSinceDose.anySideEffect') },
            ...sideEffects.map((tag) => ({ value: tag, label: getSideEffectLabel(tag) })),
          ]}
          value={sideEffect}
          onChange={setSelectedTag}
        />
      )}
      <DaysSinceDoseChart
        caption={
          sideEffect === null
            ? t('daysSinceDose.sideEffectsCaption')
            : t('daysSinceDose.sideEffectCaption', { sideEffect: getSideEffectLabel(sideEffect) })
        }
        averages={shares}
        maxValue={Math.max(MIN_SHARE_SCALE, ...shares.map((share) => share?.value ?? 0))}
        formatValue={(ratio) => formatPercent(roundRatio(ratio))}
      />
    </>
  );
}
