import type { ImportPlan, ParsedImport } from '@halflight/core/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionHeader } from '../../design';
import { useFormatters } from '../../runtime';
import { useColumnName } from './useColumnName';

export function NotImportedSection({
  parsed,
  plan,
}: {
  parsed: ParsedImport;
  plan: ImportPlan;
}): ReactNode {
  const { t } = useTranslation('dataImport');
  const { formatCount, formatList } = useFormatters();
  const getColumnName = useColumnName();

  const columnNames = parsed.columns.filter(({ role }) => role === 'ignored').map(getColumnName);
  const allGroups = [
    { name: 'columns', count: columnNames.length },
    { name: 'untaken', count: parsed.untakenDoseCount },
    { name: 'unchanged', count: plan.unchangedCount },
    { name: 'newer', count: plan.newerEditCount },
  ] as const;
  const groups = allGroups.filter(({ count }) => count > 0);
  if (groups.length === 0 && !parsed.backup) return null;

  return (
    <>
      <SectionHeader title={t('notImported.title')} />
      <ListCard>
        {groups.map(({ name, count }) => (
          <ListRow
            key={name}
            title={t(`notImported.${name}`, { count, value: formatCount(count) })}
            description={
              name === 'columns' ? formatList(columnNames) : t(`notImported.${name}Description`)
            }
          />
        ))}
        {parsed.backup && (
          <ListRow
            title={t('notImported.consent')}
            description={t('notImported.consentDescription')}
          />
        )}
      </ListCard>
    </>
  );
}
