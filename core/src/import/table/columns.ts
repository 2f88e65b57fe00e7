import { parseCompoundCell } from '../cells/compoundCell';
import { parseHeaderCell, type HeaderCell } from '../cells/headerCell';
import { isBlank } from '../cells/text';
import type { ImportAnswers, ImportQuestion } from '../questions';
import type { ImportColumn } from '../types';
import type { ColumnRole } from '../vocabulary/headers';
import { findDoseUnit } from '../vocabulary/units';
import type { Table } from './readTable';
import { assignCompoundColumn, refineRoleByTable, refineRoleByValues } from './refineRoles';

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
    const headerCell = parseHeaderCell(header);
    const { role, name, unitText } = headerCell;
    return [
      {
        index,
        header,
        examples,
        name,
        role: table.exportTableName ? role : refineRoleByValues(headerCell, examples),
        // "Units" is the unit of its own column when that column holds amounts.
        unitText: findDoseUnit(name) === null ? unitText : unitText || name,
      },
    ];
  });
  return assignCompoundColumn(columns).map((column, _, allColumns) => ({
    ...column,
    role: columnRoles?.[column.index] ?? refineRoleByTable(column, allColumns),
  }));
}

export function findColumnQuestion(columns: readonly Column[]): ImportQuestion | null {
  const roles = columns.map((column) => column.role);
  if (!roles.includes('date')) return { kind: 'columns', problem: 'noDate', role: 'date' };

  const repeatedRole = roles.find(
    (role, index) => !REPEATABLE_ROLES.includes(role) && roles.indexOf(role) !== index,
  );
  if (repeatedRole) return { kind: 'columns', problem: 'repeatedRole', role: repeatedRole };
  // "Tirzepatide (mg)" is the dose beside "Units", and can be an estimated level beside "Dose".
  if (roles.includes('compoundAmount') && roles.includes('amount') && !roles.includes('compound')) {
    return { kind: 'columns', problem: 'repeatedRole', role: 'amount' };
  }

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
