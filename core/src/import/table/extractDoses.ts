import { appendMeridiem } from '../cells/timeCell';
import type { ColumnRole } from '../vocabulary/headers';
import type { CellReader } from './cellReader';
import type { DatedDraft, DoseDraft } from './drafts';

type TextReader = (role: ColumnRole) => string;

const ZERO_PATTERN = /^[0.,]+$/;

export function extractDoses(
  reader: CellReader,
  cells: readonly string[],
  dated: DatedDraft,
): DoseDraft[] {
  const readRowText = (role: ColumnRole): string =>
    reader.readText(cells, role, role === 'site' ? ' ' : '\n');

  const namedColumnDoses = reader.listColumns('compoundAmount').flatMap((column) => {
    const quantity = reader.parseQuantity(cells[column.index] ?? '');
    // In a grid of days by compounds, 0 means that there was no dose.
    if (quantity.text === '' || ZERO_PATTERN.test(quantity.value?.numberText ?? '')) return [];
    const compound = reader.parseCompound(column.name);
    const dose = extractDose(reader, dated, readRowText);
    return [{ ...dose, compound, quantity, defaultUnitText: column.unitText }];
  });

  const doseCount = countDoses(reader, readRowText);
  if (doseCount === 0) {
    // A site without an amount is a dose that cannot be read, and is reported as one.
    const hasOnlySite = namedColumnDoses.length === 0 && readRowText('site') !== '';
    return hasOnlySite ? [extractDose(reader, dated, readRowText)] : namedColumnDoses;
  }

  if (doseCount === 1) return [...namedColumnDoses, extractDose(reader, dated, readRowText)];

  const rowDoses = Array.from({ length: doseCount }, (_, doseIndex) =>
    extractDose(reader, dated, (role) => {
      const parts = reader.splitByDose(readRowText(role));
      if (parts.length === doseCount) return parts[doseIndex] ?? '';
      // A cell without one part per dose applies to each of them, but an amount is never shared.
      return role === 'amount' || role === 'equivalentMg' ? '' : readRowText(role);
    }),
  );
  return [...namedColumnDoses, ...rowDoses];
}

/** Counts the doses in the compound and amount cells of a row. */
function countDoses(reader: CellReader, readText: TextReader): number {
  function countParts(role: ColumnRole): number {
    const text = readText(role).trim();
    return text === '' ? 0 : reader.splitByDose(text).length;
  }
  const amountCount = countParts('amount');
  // Without a compound or a time for each, "2.5 mg | 25 units" can be one dose written twice.
  const isOneAmount = amountCount > 1 && countParts('time') !== amountCount;
  return Math.max(countParts('compound'), isOneAmount ? 1 : amountCount);
}

function extractDose(
  reader: CellReader,
  { line, date }: DatedDraft,
  readText: TextReader,
): DoseDraft {
  const compound = reader.parseCompound(readText('compound'));
  const [amountColumn] = reader.listColumns('amount');
  // Beside an amount column, a number in the compound cell is the size of the pen or vial.
  const amountText = amountColumn ? readText('amount') : (compound.value?.amountText ?? '');
  return {
    line,
    date,
    time: reader.parseTime(appendMeridiem(readText('time'), readText('meridiem'))),
    compound,
    quantity: reader.parseQuantity(amountText),
    rowUnitText: readText('doseUnit').trim(),
    defaultUnitText: amountColumn?.unitText ?? '',
    equivalentMg: reader.parseQuantity(readText('equivalentMg')),
    site: reader.parseSite(readText('site')),
    status: extractStatus(reader, readText),
    isExtra: reader.parseFlag(readText('extra')).value === 'yes',
    note: readText('note').trim(),
  };
}

function extractStatus(reader: CellReader, readText: TextReader): DoseDraft['status'] {
  const skipped = reader.parseSkippedStatus(readText('skipped'));
  if (skipped.text !== '' && skipped.value !== 'taken') return skipped;
  // A note that is just "skipped" leaves the status blank, so that the user is asked.
  const hasStatus =
    reader.listColumns('taken').length > 0 ||
    reader.parseFreeTextStatus(readText('note')).value !== null ||
    reader.parseFreeTextStatus(readText('site')).value !== null;
  return hasStatus ? reader.parseTakenStatus(readText('taken')) : null;
}
