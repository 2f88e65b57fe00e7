import { isBlank, joinNotes } from '../cells/text';
import type { ColumnRole } from '../vocabulary/headers';
import { createCellReader, type CellReader } from './cellReader';
import type { Column } from './columns';
import {
  RATING_NAMES,
  type CheckInDraft,
  type DatedDraft,
  type DoseDraft,
  type RowDrafts,
  type WeightDraft,
} from './drafts';
import type { Table } from './readTable';

type Row = Table['rows'][number];

export function extractDrafts(table: Table, columns: readonly Column[]): RowDrafts[] {
  const reader = createCellReader(columns, table.exportTableName !== null);
  return table.rows.map((row) => {
    const [firstTimeText = ''] = reader.splitByDose(reader.readText(row.cells, 'time'));
    const dated: DatedDraft = {
      line: row.line,
      date: reader.parseDate(reader.readText(row.cells, 'date')),
      time: reader.parseTime(firstTimeText),
    };
    const doses = extractDoses(reader, row, dated);
    return {
      date: dated.date,
      doses,
      weight: extractWeight(reader, row, dated, table.weightUnit ?? ''),
      checkIn: extractCheckIn(reader, row, dated, doses.length > 0),
    };
  });
}

function extractDoses(reader: CellReader, { cells }: Row, dated: DatedDraft): DoseDraft[] {
  const readRowText = (role: ColumnRole): string =>
    reader.readText(cells, role, role === 'site' ? ' ' : '\n');

  const namedColumnDoses = reader.listColumns('compoundAmount').flatMap((column) => {
    const quantity = reader.parseQuantity(cells[column.index] ?? '');
    // In a grid of days by compounds, 0 means that there was no dose.
    if (quantity.text === '' || quantity.text === '0') return [];
    const compound = reader.parseCompound(column.name);
    const dose = extractDose(reader, dated, readRowText);
    return [{ ...dose, compound, quantity, defaultUnitText: column.unitText }];
  });

  const doseTexts = [readRowText('compound'), readRowText('amount')];
  if (doseTexts.every(isBlank)) {
    // A site without an amount is a dose that cannot be read, and is reported as one.
    const hasOnlySite = namedColumnDoses.length === 0 && readRowText('site') !== '';
    return hasOnlySite ? [extractDose(reader, dated, readRowText)] : namedColumnDoses;
  }

  const doseCount = Math.max(...doseTexts.map((text) => reader.splitByDose(text.trim()).length));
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

function extractDose(
  reader: CellReader,
  { line, date }: DatedDraft,
  readText: (role: ColumnRole) => string,
): DoseDraft {
  const compound = reader.parseCompound(readText('compound'));
  const [amountColumn] = reader.listColumns('amount');
  // Beside an amount column, a number in the compound cell is the size of the pen or vial.
  const amountText = amountColumn ? readText('amount') : (compound.value?.amountText ?? '');
  return {
    line,
    date,
    time: reader.parseTime(readText('time')),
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

function extractStatus(
  reader: CellReader,
  readText: (role: ColumnRole) => string,
): DoseDraft['status'] {
  const skipped = reader.parseFlag(readText('skipped'));
  if (skipped.text !== '' && skipped.value !== 'no')
    return { text: skipped.text, value: 'untaken' };
  return reader.listColumns('taken').length > 0 ? reader.parseStatus(readText('taken')) : null;
}

function extractWeight(
  reader: CellReader,
  { cells }: Row,
  dated: DatedDraft,
  declaredUnitText: string,
): WeightDraft | null {
  const quantity = reader.parseWeight(reader.readText(cells, 'weight'));
  if (quantity.text === '') return null;
  return {
    ...dated,
    quantity,
    rowUnitText: reader.readText(cells, 'weightUnit').trim(),
    defaultUnitText: reader.listColumns('weight')[0]?.unitText || declaredUnitText,
  };
}

function extractCheckIn(
  reader: CellReader,
  { cells }: Row,
  dated: DatedDraft,
  hasDose: boolean,
): CheckInDraft | null {
  const [mood = '', energy = '', appetite = ''] = RATING_NAMES.map((name) =>
    reader.readText(cells, name).trim(),
  );
  const sideEffectsText = reader.readText(cells, 'sideEffects');
  const symptoms = reader
    .listColumns('symptom')
    .map(({ name, index }) => ({ name, severityText: cells[index]?.trim() ?? '' }))
    .filter(({ severityText }) => !isBlank(severityText));
  const note = joinNotes([
    hasDose ? '' : reader.readText(cells, 'note').trim(),
    reader.readText(cells, 'dayNote').trim(),
  ]);
  const isEmpty = symptoms.length === 0 && mood + energy + appetite + sideEffectsText + note === '';
  return isEmpty ? null : { ...dated, mood, energy, appetite, sideEffectsText, symptoms, note };
}
