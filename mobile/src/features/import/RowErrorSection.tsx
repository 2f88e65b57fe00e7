import type { ParsedImport, RowError } from '@halflight/core/import';
import { LIMITS } from '@halflight/core/records';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../design';
import { useFormatters } from '../../runtime';
import { formatCellText } from './formatCellText';
import { PagedRows } from './PagedRows';

interface RowErrorSectionProps {
  rowErrors: readonly RowError[];
  format: ParsedImport['format'];
}

export function RowErrorSection({ rowErrors, format }: RowErrorSectionProps): ReactNode {
  const { t } = useTranslation('dataImport');
  const { formatCount, formatNumber, formatWeight } = useFormatters();
  if (rowErrors.length === 0) return null;

  const limits = {
    maxAmount: formatNumber(LIMITS.amount.max),
    minWeight: formatWeight(LIMITS.weightKg.min),
    maxWeight: formatWeight(LIMITS.weightKg.max),
  };
  const renderRow = ({ line, code, value }: RowError, index: number): ReactNode => (
    <ListRow
      key={index}
      icon={TriangleAlert}
      tone="notice"
      title={format === 'table' ? t('rowErrors.line', { line }) : t('rowErrors.entry', { line })}
      description={t(`rowErrors.${code}`, { ...limits, value: formatCellText(value) })}
    />
  );
  return (
    <>
      <SectionHeader
        title={t('rowErrors.title', {
          count: rowErrors.length,
          value: formatCount(rowErrors.length),
        })}
      />
      <ListCard>
        <PagedRows items={rowErrors} renderRow={renderRow} />
      </ListCard>
    </>
  );
}
