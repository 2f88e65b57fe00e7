import { groupBy } from '../../collections';
import type { ImportQuestion } from '../questions';
import { getUnitText, type DoseDraft, type QuantityDraft, type WeightDraft } from './drafts';

export function listDoseQuestions(allDoses: readonly DoseDraft[]): ImportQuestion[] {
  const doses = allDoses.filter((dose) => dose.quantity.value && dose.status?.value !== 'untaken');
  const questions: ImportQuestion[] = [];

  // In a file that names several compounds, no single answer fits the doses that name none.
  const namedCompounds = new Set(doses.map(getCompoundName).filter((name) => name !== ''));
  if (namedCompounds.size <= 1 && doses.some(lacksCompound)) questions.push({ kind: 'compound' });

  for (const [compoundName, [dose]] of groupBy(doses.filter(lacksUnit), getCompoundName)) {
    questions.push({ kind: 'doseUnit', compoundName, example: dose?.quantity.text ?? '' });
  }

  const doseCount = doses.filter((dose) => dose.status?.text === '').length;
  if (doseCount > 0) questions.push({ kind: 'blankStatus', doseCount });
  return questions;
}

export function findWeightQuestion(weights: readonly WeightDraft[]): ImportQuestion | null {
  const weight = weights.find(lacksUnit);
  return weight ? { kind: 'weightUnit', example: weight.quantity.text } : null;
}

export function getCompoundName({ compound }: DoseDraft): string {
  return compound.value?.name ?? '';
}

export function lacksCompound({ compound }: DoseDraft): boolean {
  return compound.text === '' || compound.value?.name === '';
}

function lacksUnit(draft: QuantityDraft): boolean {
  return draft.quantity.value !== null && getUnitText(draft) === '';
}
