import type { SubjectOption } from '@halflight/core/insights';
import type { ReactNode } from 'react';
import { ChipSelector } from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useCompounds } from '../compounds/useCompounds';

interface SubjectChipsProps {
  subjects: readonly SubjectOption[];
  selectedId: string;
  onSelect: (subjectId: string) => void;
}

export function SubjectChips({ subjects, selectedId, onSelect }: SubjectChipsProps): ReactNode {
  const { getCompound } = useCompounds();
  if (subjects.length < 2) return null;

  /** Adds the protocol's name only when another protocol has the same compound. */
  function getLabel({ id, compoundId, protocolName }: SubjectOption): string {
    const { name } = getCompound(compoundId);
    const isAmbiguous = subjects.some(
      (other) => other.compoundId === compoundId && other.id !== id,
    );
    return joinLabels([name, isAmbiguous && protocolName]);
  }

  return (
    <ChipSelector
      options={subjects.map((subject) => ({ value: subject.id, label: getLabel(subject) }))}
      value={selectedId}
      onChange={onSelect}
    />
  );
}
