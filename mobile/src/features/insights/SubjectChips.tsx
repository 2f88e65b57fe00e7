import type { SubjectOption } from '@halflight/core/insights';
import type { ReactNode } from 'react';
import { Chip, ChipScroller } from '../../design';
import { useCompounds } from '../compounds/useCompounds';
import { joinLabels } from '../schedule/useScheduleFormatters';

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
    <ChipScroller>
      {subjects.map((subject) => (
        <Chip
          key={subject.id}
          role="radio"
          label={getLabel(subject)}
          isSelected={subject.id === selectedId}
          onPress={() => onSelect(subject.id)}
        />
      ))}
    </ChipScroller>
  );
}
