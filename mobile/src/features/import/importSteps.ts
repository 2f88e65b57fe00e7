import {
  parseImportFile,
  type ImportAnswers,
  type ImportColumn,
  type ImportPlan,
  type ImportQuestion,
  type ParsedImport,
  type RefusalCode,
} from '@halflight/core/import';
import type { RecordWrite } from '@halflight/core/records';
import type { Clock } from '@halflight/core/time';
import type { Database } from '../../db/database';
import { readDiaryVersion } from '../../db/diaryRepository';
import { createImportPlan, type ImportReceipt } from '../../db/importRepository';

export interface ImportContext {
  database: Database;
  locale: string;
  clock: Clock;
  createId: () => string;
}

export interface TextFile {
  fileName: string;
  text: string;
}

/** How a file is read. */
export interface Mapping {
  file: TextFile;
  columns: ImportColumn[];
  /** Every question for these columns, answered or not. */
  questions: ImportQuestion[];
  answers: ImportAnswers;
}

export interface Preview {
  mapping: Mapping;
  parsed: ParsedImport;
  plan: ImportPlan;
  /** The version of the diary that `plan` was compared with. */
  diaryVersion: string;
}

export type ImportFailure = RefusalCode | 'unreadable';

export type ImportStep =
  | { name: 'pick'; failure: ImportFailure | null }
  | { name: 'mapping'; mapping: Mapping }
  | { name: 'preview'; preview: Preview }
  | { name: 'done'; preview: Preview; writes: RecordWrite[]; receipt: ImportReceipt };

/** Skips the mapping step when the file raises no question. */
export function createFirstStep(file: TextFile, context: ImportContext): ImportStep {
  const parsed = parseFile(file, {}, context);
  if (parsed.refusal) return { name: 'pick', failure: parsed.refusal };
  const mapping = { file, columns: parsed.columns, questions: parsed.questions, answers: {} };
  return parsed.questions.length > 0
    ? { name: 'mapping', mapping }
    : createPreviewStep({ mapping, parsed }, context);
}

/** Discards the other answers when the questions change, because they were about other cells. */
export function applyColumnRoles(
  { file, questions, answers }: Mapping,
  columnRoles: ImportAnswers['columnRoles'],
  context: ImportContext,
): ImportStep {
  const parsed = parseFile(file, { columnRoles }, context);
  const hasSameQuestions = JSON.stringify(parsed.questions) === JSON.stringify(questions);
  const mapping = {
    file,
    columns: parsed.columns,
    questions: parsed.questions,
    answers: hasSameQuestions ? { ...answers, columnRoles } : { columnRoles },
  };
  return { name: 'mapping', mapping };
}

export function applyMapping(mapping: Mapping, context: ImportContext): ImportStep {
  return createPreviewStep(
    { mapping, parsed: parseFile(mapping.file, mapping.answers, context) },
    context,
  );
}

export function createPreviewStep(
  { mapping, parsed }: Pick<Preview, 'mapping' | 'parsed'>,
  { database, createId, clock }: ImportContext,
): ImportStep {
  const plan = createImportPlan(database, parsed, createId, clock);
  return {
    name: 'preview',
    preview: { mapping, parsed, plan, diaryVersion: readDiaryVersion(database) },
  };
}

function parseFile(
  { text }: TextFile,
  answers: ImportAnswers,
  { locale, clock }: ImportContext,
): ParsedImport {
  return parseImportFile(text, { locale, timeZone: clock.timeZone, answers });
}
