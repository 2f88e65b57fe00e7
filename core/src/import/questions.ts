import type { LocalDate } from '../time';
import type { DoseUnit, WeightUnit } from '../units';
import type { DateOrder } from './cells/dateCell';
import type { DecimalSeparator } from './cells/quantityCell';
import type { ColumnRole } from './vocabulary/headers';

type ColumnProblem = 'noDate' | 'noValues' | 'noAmount' | 'repeatedRole';

/** Something that changes a value and cannot be determined from the file. */
export type ImportQuestion =
  | { kind: 'columns'; problem: ColumnProblem; role: ColumnRole }
  | { kind: 'dateOrder'; example: string; options: { order: DateOrder; date: LocalDate | null }[] }
  | {
      kind: 'decimalSeparator';
      example: string;
      options: { separator: DecimalSeparator; value: number }[];
    }
  | { kind: 'compound' }
  /** `compoundName` is empty for doses that name no compound. */
  | { kind: 'doseUnit'; compoundName: string; example: string }
  | { kind: 'weightUnit'; example: string }
  | { kind: 'blankStatus'; doseCount: number };

export interface ImportAnswers {
  /** Overrides the detected roles, by column index. */
  columnRoles?: Record<number, ColumnRole>;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** The compound of doses that name none. */
  compoundName?: string;
  /** By the `compoundName` of the question. */
  doseUnits?: ReadonlyMap<string, DoseUnit>;
  weightUnit?: WeightUnit;
  isBlankStatusTaken?: boolean;
}

export function isQuestionAnswered(question: ImportQuestion, answers: ImportAnswers): boolean {
  switch (question.kind) {
    case 'columns':
      // The question is derived from the roles after `answers.columnRoles` is applied.
      return false;
    case 'dateOrder':
    case 'decimalSeparator':
    case 'weightUnit':
      return answers[question.kind] !== undefined;
    case 'compound':
      return answers.compoundName !== undefined;
    case 'doseUnit':
      return answers.doseUnits?.has(question.compoundName) ?? false;
    case 'blankStatus':
      return answers.isBlankStatusTaken !== undefined;
  }
}
