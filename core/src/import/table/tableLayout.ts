import { sortBy } from '../../collections';
import { parseDateCell } from '../cells/dateCell';
import { findUnitRole, parseHeaderCell } from '../cells/headerCell';
import { isBlank } from '../cells/text';
import { findHeaderRole } from '../vocabulary/headers';
import { splitRows, type TableRow } from './splitRows';

interface TableLayout {
  delimiter: string;
  /** Index among the rows that are not empty, or -1 when the table has no header. */
  headerIndex: number;
}

/** The header must be within this many rows of the start. */
export const LAYOUT_ROW_COUNT = 40;

const DELIMITERS = [',', ';', '\t', '|'];
const MIN_COLUMN_COUNT = 2;
/** Longer cells are neither headers nor dates, and are not parsed as such. */
const MAX_LABEL_LENGTH = 100;

/**
 * Selects the delimiter that yields the most known headers and dated rows. papaparse's own
 * detection compares cell counts, which a title or decimal commas defeat.
 */
export function findTableLayout(text: string): TableLayout | null {
  const layouts = DELIMITERS.map((delimiter) => {
    const rows = splitRows(text, delimiter, LAYOUT_ROW_COUNT).map(classifyRow);
    const headerIndex = findHeaderIndex(rows);
    const datedRowCount = rows.filter((row) => row.hasSeveralCells && row.hasDate).length;
    const score = datedRowCount + (rows[headerIndex]?.roleCount ?? 0);
    return { delimiter, headerIndex, score };
  });
  const [bestLayout] = sortBy(layouts, ({ score }) => -score);
  return bestLayout && bestLayout.score > 0 ? bestLayout : null;
}

/** Returns true for a row of units, which can follow the header. */
export function isUnitRow(cells: readonly string[]): boolean {
  const isValueOrName = (cell: string): boolean =>
    /\d/.test(cell) || (findUnitRole(cell) === null && findHeaderRole(cell) !== null);
  return cells.some(findUnitRole) && !cells.some(isValueOrName);
}

interface RowClass {
  hasSeveralCells: boolean;
  hasDate: boolean;
  /** Distinct roles, because a list of side effects in one cell also consists of known headers. */
  roleCount: number;
}

function classifyRow({ cells }: TableRow): RowClass {
  const labels = cells.filter((cell) => cell.length <= MAX_LABEL_LENGTH && !isBlank(cell));
  const hasDate = labels.some((label) => parseDateCell(label) !== null);
  const roles =
    hasDate || isUnitRow(labels) ? [] : labels.map((label) => parseHeaderCell(label).role);
  return {
    hasSeveralCells: labels.length >= MIN_COLUMN_COUNT,
    hasDate,
    roleCount: new Set(roles.filter((role) => role !== 'ignored')).size,
  };
}

/** Prefers the row with the most known headers, then the last row above the first dated one. */
function findHeaderIndex(rows: readonly RowClass[]): number {
  const counts = rows.map((row) => row.roleCount);
  const maxCount = Math.max(...counts);
  if (maxCount >= MIN_COLUMN_COUNT) return counts.indexOf(maxCount);

  const firstDatedIndex = rows.findIndex((row) => row.hasSeveralCells && row.hasDate);
  return rows.findLastIndex((row, index) => index < firstDatedIndex && row.hasSeveralCells);
}
