import type { CoachRecord } from '@halflight/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipScroller, Column } from '../../design';

const SUGGESTIONS = [
  { name: 'sideEffects', requiredKind: 'checkIn' },
  { name: 'weight', requiredKind: 'weight' },
  { name: 'appetite', requiredKind: 'checkIn' },
  { name: 'doses', requiredKind: 'dose' },
] as const;

interface SuggestedQuestionsProps {
  records: readonly CoachRecord[];
  /** Shows one scrolling line instead of a column. */
  isCompact: boolean;
  onSelect: (question: string) => void;
}

/** Offers only the questions that `records` can answer. */
export function SuggestedQuestions({
  records,
  isCompact,
  onSelect,
}: SuggestedQuestionsProps): ReactNode {
  const { t } = useTranslation('coach');
  const kinds = new Set(records.map((record) => record.kind));
  const chips = SUGGESTIONS.filter(({ requiredKind }) => kinds.has(requiredKind))
    .map(({ name }) => t(`suggestions.${name}`))
    .map((question) => <Chip key={question} label={question} onPress={() => onSelect(question)} />);

  return isCompact ? (
    <ChipScroller>{chips}</ChipScroller>
  ) : (
    <Column align="center" gap="sm">
      {chips}
    </Column>
  );
}
