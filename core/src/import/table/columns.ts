import { ratingSchema } from '../../records';
import { parseCompoundCell } from '../cells/compoundCell';
import { parseDateCell } from '../cells/dateCell';
import { parseHeaderCell, type HeaderCell } from '../cells/headerCell';
import { parseQuantityCell } from '../cells/quantityCell';
import { isBlank } from '../cells/text';
import type { ImportAnswers, ImportQuestion } from '../questions';
import type { ImportColumn } from '../types';
import { findTakenStatus } from '../vocabulary/flags';
import type { ColumnRole } from '../vocabulary/headers';
import { findDoseUnit, findWeightUnit } from '../vocabulary/units';
import type { Table } from './readTable';

export type Column = ImportColumn & HeaderCell;

const MAX_EXAMPLE_COUNT = 20;

/** Roles that produce a record without any other column but the date. */
const VALUE_ROLES: readonly ColumnRole[] = [
  'compound',
  'amount',
  'compoundAmount',
  'weight',
  'mood',
  'energy',
  'appetite',
  'sideEffects',
  'symptom',
  'dayNote',
];

const REPEATABLE_ROLES: readonly ColumnRole[] = [
  'ignored',
  'compoundAmount',
  'site',
  'note',
  'sideEffects',
  'symptom',
  'dayNote',
];

/** Returns the columns that contain a value, with their detected or answered roles. */
export function listColumns(table: Table, { columnRoles }: ImportAnswers): Column[] {
  const columns = listExamplesByColumn(table).flatMap((examples, index): Column[] => {
    if (examples.length === 0) return [];
    const header = table.headers[index] ?? '';
    const { role, name, unitText } = parseHeaderCell(header);
    return [
      {
        index,
        header,
        examples,
        name,
        role: table.exportTableName ? role : refineRoleByValues(role, examples),
        // "Units" is the unit of its own column when that column holds amounts.
        unitText: findDoseUnit(name) === null ? unitText : unitText || name,
      },
    ];
  });
  return columns.map((column) => ({
    ...column,
    role: columnRoles?.[column.index] ?? refineRoleByTable(column, columns),
  }));
}

export function findColumnQuestion(columns: readonly Column[]): ImportQuestion | null {
  const roles = columns.map((column) => column.role);
  if (!roles.includes('date')) return { kind: 'columns', problem: 'noDate', role: 'date' };

  const repeatedRole = roles.find(
    (role, index) => !REPEATABLE_ROLES.includes(role) && roles.indexOf(role) !== index,
  );
  if (repeatedRole) return { kind: 'columns', problem: 'repeatedRole', role: repeatedRole };

  if (!roles.some((role) => VALUE_ROLES.includes(role))) {
    return { kind: 'columns', problem: 'noValues', role: 'amount' };
  }
  const compoundExamples = columns.find((column) => column.role === 'compound')?.examples;
  const lacksAmount =
    !roles.includes('amount') &&
    compoundExamples?.every((example) => parseCompoundCell(example)?.amountText === '');
  return lacksAmount && roles.includes('ignored')
    ? { kind: 'columns', problem: 'noAmount', role: 'amount' }
    : null;
}

function listExamplesByColumn({ rows }: Table): string[][] {
  const exampleSets: Set<string>[] = [];
  for (const { cells } of rows) {
    cells.forEach((cell, index) => {
      const examples = (exampleSets[index] ??= new Set());
      if (examples.size < MAX_EXAMPLE_COUNT && !examples.has(cell) && !isBlank(cell)) {
        examples.add(cell.trim());
      }
    });
  }
  return exampleSets.map((examples) => [...examples]);
}

/** Resolves headers that have several meanings, such as "Day", "Shot" and "Units". */
function refineRoleByValues(role: ColumnRole, examples: readonly string[]): ColumnRole {
  switch (role) {
    case 'compound':
      if (examples.every(findTakenStatus)) return 'taken';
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

function refineRoleByTable(column: Column, columns: readonly Column[]): ColumnRole {
  const otherColumns = columns.filter((other) => other !== column);
  switch (column.role) {
    case 'date':
      return !hasDates(column) && otherColumns.some(isDateColumn) ? 'ignored' : 'date';
    case 'time':
      return hasDates(column) && !otherColumns.some(isDateColumn) ? 'date' : 'time';
    case 'compoundAmount':
      // Beside a dose column, a column named after a compound holds its estimated level.
      return otherColumns.some(({ role }) => role === 'compound' || role === 'amount')
        ? 'ignored'
        : 'compoundAmount';
    default:
      return column.role;
  }
}

function isDateColumn(column: Column): boolean {
  return column.role === 'date' && hasDates(column);
}

function hasDates({ examples }: Column): boolean {
  return examples.some((example) => parseDateCell(example) !== null);
}

function isBareNumber(text: string): boolean {
  return parseQuantityCell(text)?.unitText === '';
}
