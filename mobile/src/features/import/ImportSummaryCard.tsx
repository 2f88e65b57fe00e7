import { groupBy } from '@halflight/core/collections';
import { getWrittenDateRange } from '@halflight/core/import';
import type { RecordWrite } from '@halflight/core/records';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusCard } from '../../design';
import { useFormatters } from '../../runtime';
import { RecordCountsCard } from '../export/RecordCountsCard';

interface ImportSummaryCardProps {
  fileName: string;
  writes: readonly RecordWrite[];
}

export function ImportSummaryCard({ fileName, writes }: ImportSummaryCardProps): ReactNode {
  const { t } = useTranslation('dataImport');
  const { formatDateRange } = useFormatters();
  if (writes.length === 0) {
    return (
      <StatusCard
        icon={FileText}
        tone="neutral"
        title={t('preview.nothingNew')}
        message={fileName}
      />
    );
  }

  const range = getWrittenDateRange(writes);
  const groups = [...groupBy(writes, ({ entity }) => entity)];
  return (
    <RecordCountsCard
      icon={FileText}
      title={fileName}
      description={range ? formatDateRange(range, 'yearMonthDay') : undefined}
      countByEntity={new Map(groups.map(([entity, group]) => [entity, group.length]))}
    />
  );
}
