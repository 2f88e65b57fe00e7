import { weightEntrySchema } from '../../records';
import { convertToKg } from '../../units';
import { convertToNumber } from '../cells/quantityCell';
import { CellError } from '../rowErrors';
import type { ImportedWeight } from '../types';
import type { WeightDraft } from './drafts';
import { readTimestamp, readUnit, type ReadContext } from './readValues';

export function readWeight(draft: WeightDraft, context: ReadContext): ImportedWeight {
  const { instant, utcOffsetMinutes, hasTime } = readTimestamp(draft, context);
  const { text, value } = draft.quantity;
  if (!value) throw new CellError('invalidWeight', text);

  const unit = readUnit(draft, context.findWeightUnit, context.answers.weightUnit);
  const valueKg = convertToKg(convertToNumber(value.numberText, context.decimalSeparator), unit);
  if (!weightEntrySchema.shape.valueKg.safeParse(valueKg).success) {
    throw new CellError('weightOutOfRange', `${value.numberText} ${unit}`);
  }
  return { line: draft.line, valueKg, measuredAt: instant, utcOffsetMinutes, hasTime };
}
