import { amountSchema } from '../../records';
import { isVolumeUnit } from '../../units';
import type { CompoundCell } from '../cells/compoundCell';
import { convertToNumber, type QuantityCell } from '../cells/quantityCell';
import { joinNotes } from '../notes';
import { CellError } from '../rowErrors';
import type { ImportedDose } from '../types';
import type { Cell, DoseDraft } from './drafts';
import { readTimestamp, readUnit, type ReadContext } from './readValues';
import { getCompoundName, lacksCompound } from './valueQuestions';

export function isDoseTaken({ status }: DoseDraft, { answers }: ReadContext): boolean {
  if (status === null) return true;
  // Unanswered only when the dose has no readable amount, which readDose reports.
  if (status.text === '') return answers.isBlankStatusTaken ?? true;
  if (status.value === null) throw new CellError('unknownStatus', status.text);
  return status.value === 'taken';
}

export function readDose(draft: DoseDraft, context: ReadContext): ImportedDose {
  const { instant, utcOffsetMinutes, hasTime } = readTimestamp(draft, context);
  const { compoundId, sourceName } = readCompound(draft, context);
  const amount = readAmount(draft.quantity, context);
  const answeredUnit = context.answers.doseUnits?.get(getCompoundName(draft));
  const unit = readUnit(draft, context.findDoseUnit, answeredUnit);
  return {
    line: draft.line,
    compoundId,
    compoundName: sourceName,
    amount,
    unit,
    equivalentMg: isVolumeUnit(unit) ? readEquivalentMg(draft.equivalentMg, context) : null,
    takenAt: instant,
    utcOffsetMinutes,
    hasTime,
    site: draft.site.site,
    siteZone: draft.site.siteZone,
    isExtra: draft.isExtra,
    note: joinNotes([draft.site.note, draft.note]),
  };
}

function readCompound(draft: DoseDraft, { answeredCompound }: ReadContext): CompoundCell {
  if (!lacksCompound(draft)) {
    if (!draft.compound.value) throw new CellError('invalidCompound', draft.compound.text);
    return draft.compound.value;
  }
  if (answeredCompound) return answeredCompound;
  throw new CellError(draft.quantity.text === '' ? 'missingAmount' : 'missingCompound');
}

function readAmount({ text, value }: Cell<QuantityCell>, context: ReadContext): number {
  if (text === '') throw new CellError('missingAmount');
  if (!value) throw new CellError('invalidAmount', text);
  const amount = convertToNumber(value.numberText, context.decimalSeparator);
  if (!amountSchema.safeParse(amount).success) throw new CellError('amountOutOfRange', text);
  return amount;
}

function readEquivalentMg(cell: Cell<QuantityCell>, context: ReadContext): number | null {
  if (cell.text === '') return null;
  const amount = readAmount(cell, context);
  const unitText = cell.value?.unitText || 'mg';
  if (context.findDoseUnit(unitText) !== 'mg') throw new CellError('unknownUnit', unitText);
  return amount;
}
