import { sortBy } from '@halflight/core/collections';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listRecords } from '../../db/recordRepository';
import { Chip, OptionSheet, Row } from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { useDatabaseQuery } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import type { HistoryFilter } from './historyPage';

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactNode {
  const { t } = useTranslation('history');
  const { usedCompoundIds, getCompound } = useCompounds();
  const protocols = useDatabaseQuery({
    queryKey: ['historyProtocols'],
    tableNames: ['protocol'],
    read: (database) => sortBy(listRecords(database, 'protocol'), ({ createdAt }) => createdAt),
  });

  return (
    <Row wrap gap="sm">
      <FilterChip
        title={t('filters.compound')}
        unfilteredLabel={t('filters.allCompounds')}
        records={usedCompoundIds.map(getCompound)}
        selectedId={filter.compoundId}
        onChange={(compoundId) => onChange({ ...filter, compoundId })}
      />
      {protocols.length > 0 && (
        <FilterChip
          title={t('filters.protocol')}
          unfilteredLabel={t('filters.allProtocols')}
          records={protocols}
          selectedId={filter.protocolId}
          onChange={(protocolId) => onChange({ ...filter, protocolId })}
        />
      )}
    </Row>
  );
}

interface FilterChipProps {
  title: string;
  unfilteredLabel: string;
  records: readonly { id: string; name: string }[];
  selectedId: string | null;
  onChange: (id: string | null) => void;
}

function FilterChip({
  title,
  unfilteredLabel,
  records,
  selectedId,
  onChange,
}: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: unfilteredLabel },
    ...records.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const label = options.find(({ value }) => value === selectedId)?.label ?? title;

  return (
    <>
      <Chip
        trailingIcon={ChevronDown}
        label={label}
        accessibilityLabel={joinAccessibilityLabels([title, label])}
        isSelected={selectedId !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={selectedId}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
