import { isBlank } from '../cells/text';
import { appendMeridiem } from '../cells/timeCell';
import { joinNotes } from '../notes';
import { createCellReader, type CellReader } from './cellReader';
import type { Column } from './columns';
import type { CheckInDraft, DatedDraft, RowDrafts, WeightDraft } from './drafts';
import { extractDoses } from './extractDoses';
import type { Table } from './readTable';

type Row = Table['rows'][number];

export function extractDrafts(table: Table, columns: readonly Column[]): RowDrafts[] {
  const reader = createCellReader(columns, table.exportTableName !== null);
  return table.rows.map((row) => {
    const firstTimeText = reader.splitByDose(reader.readText(row.cells, 'time'))[0] ?? '';
    const dated: DatedDraft = {
      line: row.line,
      date: reader.parseDate(reader.readText(row.cells, 'date')),
      time: reader.parseTime(appendMeridiem(firstTimeText, reader.readText(row.cells, 'meridiem'))),
    };
    const doses = extractDoses(reader, row.cells, dated);
    return {
      date: dated.date,
      doses,
      weight: extractWeight(reader, row, dated, table.weightUnit ?? ''),
      checkIn: extractCheckIn(reader, row, dated, doses.length > 0),
    };
  });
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
  const mood = reader.readText(cells, 'mood').trim();
  const energy = reader.readText(cells, 'energy').trim();
  const appetite = reader.readText(cells, 'appetite').trim();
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
