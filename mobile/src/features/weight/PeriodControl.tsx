import { PERIODS, type Period } from '@halflight/core/insights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../design';

interface PeriodControlProps {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodControl({ value, onChange }: PeriodControlProps): ReactNode {
  const { t } = useTranslation('weight');
  const options = PERIODS.map((period) => ({ value: period, label: t(`period.${period}`) }));
  return (
    <SegmentedControl
      label={t('period.label')}
      options={options}
      value={value}
      onChange={onChange}
      background="page"
    />
  );
}
