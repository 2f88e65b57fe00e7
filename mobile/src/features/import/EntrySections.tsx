import {
  listEntries,
  listWrittenRecords,
  selectSampleEntries,
  type ImportPlan,
} from '@halflight/core/import';
import type { Compound } from '@halflight/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, SectionHeader, SwitchRow } from '../../design';
import { useFormatters } from '../../runtime';
import { EntryRow } from './EntryRow';
import { PagedRows } from './PagedRows';

export function SampleSection({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation('dataImport');
  const entries = selectSampleEntries(plan.writes);
  if (entries.length === 0) return null;

  const compounds = listPlannedCompounds(plan);
  return (
    <>
      <SectionHeader title={t('preview.samplesTitle')} />
      <ListCard>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} plannedCompounds={compounds} />
        ))}
      </ListCard>
    </>
  );
}

interface OptionalWritesSectionProps {
  plan: ImportPlan;
  list: 'duplicateWrites' | 'deletedRecordWrites';
  isIncluded: boolean;
  onChange: (isIncluded: boolean) => void;
}

/** Lists records that are left out by default, under the switch that includes them. */
export function OptionalWritesSection({
  plan,
  list,
  isIncluded,
  onChange,
}: OptionalWritesSectionProps): ReactNode {
  const { t } = useTranslation('dataImport');
  const { formatCount } = useFormatters();
  const count = plan[list].length;
  if (count === 0) return null;

  const entries = listEntries(plan[list]);
  const compounds = listPlannedCompounds(plan);
  return (
    <>
      <SectionHeader title={t(`${list}.title`)} />
      <ListCard>
        <SwitchRow
          title={t(`${list}.include`, { count, value: formatCount(count) })}
          description={t(`${list}.description`)}
          value={isIncluded}
          onChange={onChange}
        />
        {entries.length > 0 && (
          <PagedRows
            items={entries}
            renderRow={(entry) => (
              <EntryRow key={entry.id} entry={entry} plannedCompounds={compounds} />
            )}
          />
        )}
      </ListCard>
    </>
  );
}

function listPlannedCompounds({ writes, deletedRecordWrites }: ImportPlan): Compound[] {
  return listWrittenRecords([...writes, ...deletedRecordWrites], 'compound');
}
