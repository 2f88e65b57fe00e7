import { isShortHalfLife, type LevelSpan } from '@halflight/core/levels';
import type { Compound } from '@halflight/core/records';
import Activity from 'lucide-react-native/icons/activity';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readCompoundLevels } from '../../db/levelRepository';
import { Banner, SegmentedControl, StatusCard } from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { openCompoundLogForm } from '../doseActions/doseNavigation';
import { useScheduleQuery } from '../schedule/scheduleQueries';
import { LevelChartCard } from './LevelChartCard';
import { openHalfLifeForm } from './openHalfLifeForm';

const SPANS: readonly LevelSpan[] = ['full', 'week'];

/** One chart per unit, or the reason why there is none. */
export function LevelCharts({ compound }: { compound: Compound }): ReactNode {
  const { t } = useTranslation('levels');
  const { formatList, formatUnit } = useFormatters();
  const tone = useCompounds().getCompoundColor(compound.id);
  const [span, setSpan] = useState<LevelSpan>('full');
  const { estimates, hasConflict } = useScheduleQuery(
    ['compoundLevels', compound, span],
    (database, clock) => readCompoundLevels(database, compound, span, clock),
  );
  const hasSeveralUnits = estimates.length > 1;

  if (compound.halfLifeHours === null) {
    return (
      <StatusCard
        icon={BookOpen}
        title={t('noHalfLife.title')}
        message={t('noHalfLife.message', { compound: compound.name })}
        action={{ label: t('noHalfLife.action'), onPress: () => openHalfLifeForm(compound) }}
      />
    );
  }

  return (
    <>
      {isShortHalfLife(compound.halfLifeHours) && (
        <SegmentedControl
          label={t('span.label')}
          background="page"
          options={SPANS.map((value) => ({ value, label: t(`span.${value}`) }))}
          value={span}
          onChange={setSpan}
        />
      )}
      {hasConflict && <Banner message={t('conflict')} />}
      {hasSeveralUnits && (
        <Banner
          tone="accent"
          message={t('separateUnits', {
            units: formatList(estimates.map(({ unit }) => formatUnit(unit))),
          })}
        />
      )}
      {estimates.map((estimate) => (
        <LevelChartCard
          key={estimate.unit}
          title={joinLabels([
            compound.name,
            hasSeveralUnits && t('dosesInUnit', { unit: formatUnit(estimate.unit) }),
          ])}
          estimate={estimate}
          tone={tone}
        />
      ))}
      {estimates.length === 0 && (
        <StatusCard
          icon={Activity}
          title={t('noDoses.title')}
          message={t('noDoses.message', { compound: compound.name })}
          secondaryAction={{ label: t('logDose'), onPress: () => openCompoundLogForm(compound.id) }}
        />
      )}
    </>
  );
}
