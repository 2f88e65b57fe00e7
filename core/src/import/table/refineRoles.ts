import { ratingSchema } from '../../records';
import { parseCompoundCell } from '../cells/compoundCell';
import { parseDateCell } from '../cells/dateCell';
import type { HeaderCell } from '../cells/headerCell';
import { parseQuantityCell } from '../cells/quantityCell';
import { parseSiteCell } from '../cells/siteCell';
import { splitByDose } from '../cells/text';
import type { ImportColumn } from '../types';
import { findTakenStatus } from '../vocabulary/flags';
import type { ColumnRole } from '../vocabulary/headers';
import { findDoseUnit, findWeightUnit } from '../vocabulary/units';

const MERIDIEM_PATTERN = /^[ap]\.?\s?m\.?$/i;

/** Resolves headers that have several meanings, such as "Day", "Shot" and "Units". */
export function refineRoleByValues(
  { role, unitText }: HeaderCell,
  examples: readonly string[],
): ColumnRole {
  switch (role) {
    case 'ignored':
      return examples.every((text) => MERIDIEM_PATTERN.test(text)) ? 'meridiem' : role;
    case 'compound':
      if (examples.every((text) => isDoseAmount(text, unitText))) return 'amount';
      if (examples.every(findTakenStatus)) return 'taken';
      if (examples.every((text) => parseSiteCell(text).site !== 'other')) return 'site';
      return examples.every(isBareNumber) ? 'ignored' : role;
    case 'doseUnit':
      if (examples.every(findWeightUnit)) return 'weightUnit';
      return examples.every(parseQuantityCell) ? 'amount' : role;
    case 'mood':
    case 'energy':
    case 'appetite':
      // One value outside 1 to 5 implies another scale, on which a 4 has another meaning.
      return examples.every((text) => ratingSchema.safeParse(Number(text)).success)
        ? role
        : 'ignored';
    default:
      return role;
  }
}

/** Without a compound header, a column that contains a catalog name is the compound column. */
export function assignCompoundColumn<Item extends ImportColumn>(
  columns: readonly Item[],
): readonly Item[] {
  if (columns.some(({ role }) => role === 'compound')) return columns;
  return columns.map((column) => {
    const isCompoundColumn =
      (column.role === 'ignored' || column.role === 'amount') &&
      column.examples.flatMap(splitByDose).some((text) => parseCompoundCell(text)?.compoundId);
    return isCompoundColumn ? { ...column, role: 'compound' } : column;
  });
}

export function refineRoleByTable(
  column: ImportColumn,
  columns: readonly ImportColumn[],
): ColumnRole {
  const otherColumns = columns.filter((other) => other !== column);
  switch (column.role) {
    case 'date':
      return !hasDates(column) && otherColumns.some(isDateColumn) ? 'ignored' : 'date';
    case 'time':
      return hasDates(column) && !otherColumns.some(isDateColumn) ? 'date' : 'time';
    case 'meridiem':
      return otherColumns.some(({ role }) => role === 'time') ? 'meridiem' : 'ignored';
    case 'compoundAmount':
      // Beside a compound column, a column named after a compound holds its estimated level.
      return otherColumns.some(({ role }) => role === 'compound') ? 'ignored' : 'compoundAmount';
    default:
      return column.role;
  }
}

function isDateColumn(column: ImportColumn): boolean {
  return column.role === 'date' && hasDates(column);
}

function hasDates({ examples }: ImportColumn): boolean {
  return examples.some((example) => parseDateCell(example) !== null);
}

function isBareNumber(text: string): boolean {
  return parseQuantityCell(text)?.unitText === '';
}

function isDoseAmount(text: string, headerUnitText: string): boolean {
  const quantity = parseQuantityCell(text);
  return quantity !== null && findDoseUnit(quantity.unitText || headerUnitText) !== null;
}
