import { findTableNameByHeaders, type TableName } from '../../export';
import type { WeightUnit } from '../../units';
import { parseDateCell } from '../cells/dateCell';
import { findUnitRole } from '../cells/headerCell';
import { isBlank, splitWords } from '../cells/text';
import { assertRowCount, MAX_IMPORT_ROW_COUNT, RefusalError } from '../refusals';
import type { RowError } from '../rowErrors';
import { findHeaderRole } from '../vocabulary/headers';
import { findWeightUnit } from '../vocabulary/units';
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

function readBody(
  allRows: TableRow[],
  headers: string[],
  delimiter: string,
): Pick<Table, 'rows' | 'rowErrors'> {
  const dateIndex = headers.findIndex(isDateHeader);
  const rows: TableRow[] = [];
  const rowErrors: RowError[] = [];
  for (const [index, row] of allRows.entries()) {
    const { line, lastLine, cells } = row;
    if (row.hasUnclosedQuote || containsOtherRow(row, delimiter, dateIndex)) {
      rowErrors.push({ line, code: 'unclosedQuote', value: String(lastLine) });
    } else if (isDateHeader(cells[dateIndex] ?? '')) {
      const isRepeatedHeader = cells.every((cell, column) => cell.trim() === headers[column]);
      if (isRepeatedHeader) continue;
      rowErrors.push(...reportOtherTable(allRows.slice(index)));
      break;
    } else if (headers.length > 0 && hasShiftedCells(cells, headers.length)) {
      rowErrors.push({ line, code: 'extraCells', value: '' });
    } else {
      rows.push(row);
    }
  }
  return { rows, rowErrors };
}

/** A later quote, as in `needle 5/16"`, closes an unclosed one without a syntax error. */
function containsOtherRow(
  { line, lastLine, cells }: TableRow,
  delimiter: string,
  dateIndex: number,
): boolean {
  if (line === lastLine) return false;
  return cells
    .flatMap((cell) => cell.split('\n').slice(1))
    .map((text) => text.split(delimiter))
    .some(
      (parts) => parts.length >= cells.length && parseDateCell(parts[dateIndex] ?? '') !== null,
    );
}

function isDateHeader(cell: string): boolean {
  return !/\d/.test(cell) && findHeaderRole(cell) === 'date';
}

function isDatedRow({ cells: [firstCell = '', ...otherCells] }: TableRow): boolean {
  return !otherCells.every(isBlank) && parseDateCell(firstCell) !== null;
}

/** Surplus empty cells are harmless unless an unquoted decimal comma may have produced them. */
function hasShiftedCells(cells: readonly string[], columnCount: number): boolean {
  if (cells.length <= columnCount) return false;
  const hasSplitNumber = cells.some(
    (cell, index) =>
      /(^| )\d{1,3}$/.test(cell) && /^\d+( ?[a-zµ]+)?$/i.test(cells[index + 1] ?? ''),
  );
  return hasSplitNumber || !cells.slice(columnCount).every(isBlank);
}

function reportOtherTable(rows: readonly TableRow[]): RowError[] {
  const [firstRow] = rows;
  const lastRow = rows.at(-1);
  if (!firstRow || !lastRow) return [];
  return [{ line: firstRow.line, code: 'otherTable', value: String(lastRow.lastLine) }];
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
