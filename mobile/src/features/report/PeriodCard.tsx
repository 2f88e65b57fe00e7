import { PERIODS, type Period } from '@halflight/core/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, SegmentedControl } from '../../design';
import { useToday } from '../../runtime';
import { DateField } from '../forms';
import type { ReportPeriod } from './useReportPeriod';

/** Changing either date replaces the preset with custom dates. */
export function PeriodCard({ preset, range, isValid, selectPeriod }: ReportPeriod): ReactNode {
  const { t } = useTranslation(['report', 'weight']);
  const today = useToday();
  return (
    <Card>
      <SegmentedControl<Period | null>
        label={t('period')}
        options={PERIODS.map((value) => ({ value, label: t(`weight:period.${value}`) }))}
        value={preset}
        onChange={(value) => selectPeriod(value ?? range)}
      />
      <Column gap="sm">
        <DateField
          label={t('startDate')}
          value={range.startDate}
          maximumDate={today}
          onChange={(startDate) => selectPeriod({ ...range, startDate })}
        />
        <DateField
          label={t('endDate')}
          value={range.endDate}
          error={isValid ? undefined : t('reversedDates')}
          maximumDate={today}
          onChange={(endDate) => selectPeriod({ ...range, endDate })}
        />
      </Column>
    </Card>
  );
}
