import { findTableNameByHeaders, type TableName } from '../../export';
import type { WeightUnit } from '../../units';
import { parseDateCell } from '../cells/dateCell';
import { findUnitRole } from '../cells/headerCell';
import { isBlank, splitWords } from '../cells/text';
import { assertRowCount, MAX_IMPORT_ROW_COUNT, RefusalError } from '../refusals';
import type { RowError } from '../rowErrors';
import { findHeaderRole } from '../vocabulary/headers';
import { findWeightUnit } from '../vocabulary/units';
import { readBody, reportOtherTable } from './readBody';
import { splitRows, type TableRow } from './splitRows';
import { findTableLayout, isUnitRow, LAYOUT_ROW_COUNT } from './tableLayout';

export interface Table {
  /** Empty when the table has no header row. */
  headers: string[];
  rows: Pick<TableRow, 'line' | 'cells'>[];
  /** Declared above the header, as in "#Units: lbs", or fixed by the app that wrote the file. */
  weightUnit: WeightUnit | null;
  /** Set when the file is part of a Halflight CSV export. */
  exportTableName: TableName | null;
  /** Rows that could not be split into the table's columns. */
  rowErrors: RowError[];
}

/** openScale 2 always exports kilograms. Version 3 has other headers and exports the user's unit. */
const OPENSCALE_2_HEADERS = ['dateTime', 'caliper1', 'visceralFat', 'weight'];

/** Locates the table in delimited text. Throws a RefusalError when there is none. */
export function readTable(fileText: string): Table {
  const text = fileText.replace(/\r\n?/g, '\n').replaceAll('\0', '');
  const layout = findTableLayout(text);
  if (!layout) throw new RefusalError('noTable');

  const { delimiter, headerIndex } = layout;
  const allRows = splitRows(text, delimiter, LAYOUT_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1);
  const rowsAbove = allRows.slice(0, Math.max(headerIndex, 0));
  const rowsBelow = allRows.slice(headerIndex + 1);
  assertRowCount(rowsBelow.length);

  const names = allRows[headerIndex]?.cells.map((cell) => cell.trim()) ?? [];
  const units = isUnitRow(rowsBelow[0]?.cells ?? []) ? rowsBelow.shift()?.cells : undefined;
  const body = readBody(rowsBelow, names, delimiter);
  const datedRowsAbove = rowsAbove.filter(isDatedRow);
  return {
    headers: names.map((name, index) => appendUnit(name, units?.[index] ?? '')),
    rows: body.rows,
    exportTableName: findTableNameByHeaders(names),
    weightUnit: findTableWeightUnit(names, rowsAbove),
    rowErrors: [...reportOtherTable(datedRowsAbove), ...body.rowErrors],
  };
}

function isDatedRow({ cells: [firstCell = '', ...otherCells] }: TableRow): boolean {
  return !otherCells.every(isBlank) && parseDateCell(firstCell) !== null;
}

function appendUnit(header: string, unitText: string): string {
  const isNeeded = findUnitRole(unitText) !== null && !splitWords(header).some(findUnitRole);
  return isNeeded ? `${header} ${unitText.trim()}` : header;
}

function findTableWeightUnit(
  headers: readonly string[],
  rowsAbove: readonly TableRow[],
): WeightUnit | null {
  if (OPENSCALE_2_HEADERS.every((header) => headers.includes(header))) return 'kg';
  return rowsAbove.map(findDeclaredWeightUnit).find((unit) => unit !== null) ?? null;
}

function findDeclaredWeightUnit({ cells }: TableRow): WeightUnit | null {
  const words = splitWords(cells.join(' ').replace('#', ''));
  const role = findHeaderRole(words.slice(0, -1).join(' '));
  return role === 'doseUnit' || role === 'weightUnit' ? findWeightUnit(words.at(-1) ?? '') : null;
}
