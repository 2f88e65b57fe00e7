import { parseDateCell } from '../cells/dateCell';
import { parseHeaderCell } from '../cells/headerCell';
import { isBlank } from '../cells/text';
import type { RowError } from '../rowErrors';
import { findHeaderRole, type ColumnRole } from '../vocabulary/headers';
import type { TableRow } from './splitRows';

const NUMBER_ROLES: readonly ColumnRole[] = ['amount', 'compound', 'compoundAmount', 'weight'];
const TEXT_ROLES: readonly ColumnRole[] = ['note', 'dayNote', 'site'];
/** Two adjacent cells, joined. "5,25 units" is not matched: it can be a dose and its syringe units. */
const SPLIT_NUMBER_PATTERN = /(?:^| )\d{1,3},\d{1,2}(?: ?(?:mg|kg))?$/i;

/** Separates the rows whose cells align with `headers` from those whose cells do not. */
export function readBody(
  allRows: TableRow[],
  headers: string[],
  delimiter: string,
): { rows: TableRow[]; rowErrors: RowError[] } {
  const dateIndex = headers.findIndex(isDateHeader);
  const numberIndexes = delimiter === ',' ? listNumberIndexesBeforeText(headers) : [];
  const rows: TableRow[] = [];
  const rowErrors: RowError[] = [];
  for (const [index, row] of allRows.entries()) {
    const { line, lastLine, cells } = row;
    const splitNumber = findSplitNumber(cells, numberIndexes);
    if (row.hasUnclosedQuote || containsOtherRow(row, delimiter, dateIndex)) {
      rowErrors.push({ line, code: 'unclosedQuote', value: String(lastLine) });
    } else if (isDateHeader(cells[dateIndex] ?? '')) {
      const isRepeatedHeader = cells.every((cell, column) => cell.trim() === headers[column]);
      if (isRepeatedHeader) continue;
      rowErrors.push(...reportOtherTable(allRows.slice(index)));
      break;
    } else if (headers.length > 0 && hasShiftedCells(cells, headers.length)) {
      rowErrors.push({ line, code: 'extraCells', value: '' });
    } else if (splitNumber !== null) {
      rowErrors.push({ line, code: 'splitNumber', value: splitNumber });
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

/** Surplus empty cells are harmless unless an unquoted decimal comma may have produced them. */
function hasShiftedCells(cells: readonly string[], columnCount: number): boolean {
  if (cells.length <= columnCount) return false;
  const hasSplitNumber = cells.some(
    (cell, index) =>
      /(^| )\d{1,3}$/.test(cell) && /^\d+( ?[a-zµ]+)?$/i.test(cells[index + 1] ?? ''),
  );
  return hasSplitNumber || !cells.slice(columnCount).every(isBlank);
}

function listNumberIndexesBeforeText(headers: readonly string[]): number[] {
  const roles = headers.map((header) => parseHeaderCell(header).role);
  return roles.flatMap((role, index) =>
    NUMBER_ROLES.includes(role) && TEXT_ROLES.includes(roles[index + 1] ?? 'ignored')
      ? [index]
      : [],
  );
}

/** In a row that omits its empty last cell, an unquoted decimal comma adds no surplus cell. */
function findSplitNumber(
  cells: readonly string[],
  numberIndexes: readonly number[],
): string | null {
  const texts = numberIndexes.map((index) => cells.slice(index, index + 2).join(','));
  return texts.find((text) => SPLIT_NUMBER_PATTERN.test(text)) ?? null;
}

export function reportOtherTable(rows: readonly TableRow[]): RowError[] {
  const [firstRow] = rows;
  const lastRow = rows.at(-1);
  if (!firstRow || !lastRow) return [];
  return [{ line: firstRow.line, code: 'otherTable', value: String(lastRow.lastLine) }];
}
