import { sortBy } from '../../collections';
import { memoize } from '../../memoize';
import type { LocalDate } from '../../time';
import { parseCompoundName } from '../cells/compoundCell';
import { isQuestionAnswered, type ImportQuestion } from '../questions';
import { collectRowError, type RowError } from '../rowErrors';
import {
  createParsedImport,
  type ImportedCheckIn,
  type ImportedDose,
  type ImportedWeight,
  type ImportOptions,
  type ParsedImport,
} from '../types';
import { findDoseUnit, findWeightUnit } from '../vocabulary/units';
import { findColumnQuestion, listColumns } from './columns';
import { hasClockTime, inferDateOrder, inferDecimalSeparator } from './conventions';
import type { RowDrafts } from './drafts';
import { extractDrafts } from './extractDrafts';
import { mergeCheckIns, readCheckIn } from './readCheckIn';
import { isDoseTaken, readDose } from './readDose';
import type { Table } from './readTable';
import type { ReadContext } from './readValues';
import { readWeight } from './readWeight';
import { findWeightQuestion, listDoseQuestions } from './valueQuestions';

type TableRecords = Pick<
  ParsedImport,
  'doses' | 'weights' | 'checkIns' | 'rowErrors' | 'untakenDoseCount'
>;

export function importTable(table: Table, options: ImportOptions): ParsedImport {
  const columns = listColumns(table, options.answers ?? {});
  if (columns.length === 0) {
    const { rowErrors } = table;
    return createParsedImport({ rowErrors, refusal: rowErrors.length === 0 ? 'empty' : null });
  }
  const columnQuestion = findColumnQuestion(columns);
  if (columnQuestion) return createParsedImport({ columns, questions: [columnQuestion] });

  const rows = extractDrafts(table, columns);
  const { context, questions } = createReadContext(rows, options);
  if (questions.length > 0) return createParsedImport({ columns, questions });

  const records = readRecords(rows, context);
  const rowErrors = sortBy([...table.rowErrors, ...records.rowErrors], ({ line }) => line);
  return createParsedImport({ ...records, columns, rowErrors });
}

/** `context` is valid only when `questions` is empty. */
function createReadContext(
  rows: readonly RowDrafts[],
  { locale, timeZone, answers = {} }: ImportOptions,
): { context: ReadContext; questions: ImportQuestion[] } {
  const doses = rows.flatMap((row) => row.doses);
  const weights = rows.flatMap((row) => row.weight ?? []);
  const numberTexts = [
    ...doses.flatMap((dose) => [dose.quantity, dose.equivalentMg]),
    ...weights.map((weight) => weight.quantity),
  ].map((cell) => cell.value?.numberText ?? '');
  const dateCells = rows.map((row) => row.date);
  const dateOrder = inferDateOrder(dateCells);
  const decimalSeparator = inferDecimalSeparator(numberTexts, locale);

  const questions = [
    dateOrder.question,
    decimalSeparator.question,
    ...listDoseQuestions(doses),
    findWeightQuestion(weights),
  ].filter((question) => question !== null);
  return {
    questions: questions.filter((question) => !isQuestionAnswered(question, answers)),
    context: {
      timeZone,
      answers,
      dateOrder: answers.dateOrder ?? dateOrder.value,
      decimalSeparator: answers.decimalSeparator ?? decimalSeparator.value,
      hasDateCellTimes: dateCells.some(hasClockTime),
      answeredCompound: parseCompoundName(answers.compoundName ?? ''),
      findDoseUnit: memoize(findDoseUnit),
      findWeightUnit: memoize(findWeightUnit),
    },
  };
}

/** The dose, weight and check-in of a row fail independently. */
function readRecords(rows: readonly RowDrafts[], context: ReadContext): TableRecords {
  const doses: ImportedDose[] = [];
  const weights: ImportedWeight[] = [];
  const checkInsByDate = new Map<LocalDate, ImportedCheckIn>();
  const rowErrors: RowError[] = [];
  let untakenDoseCount = 0;

  for (const row of rows) {
    for (const dose of row.doses) {
      collectRowError(rowErrors, dose, (draft) => {
        if (isDoseTaken(draft, context)) doses.push(readDose(draft, context));
        else untakenDoseCount += 1;
      });
    }
    collectRowError(rowErrors, row.weight, (draft) => weights.push(readWeight(draft, context)));
    collectRowError(rowErrors, row.checkIn, (draft) => {
      const checkIn = readCheckIn(draft, context);
      if (!checkIn) return;
      const previous = checkInsByDate.get(checkIn.date);
      checkInsByDate.set(checkIn.date, previous ? mergeCheckIns(previous, checkIn) : checkIn);
    });
  }
  return { doses, weights, checkIns: [...checkInsByDate.values()], rowErrors, untakenDoseCount };
}
