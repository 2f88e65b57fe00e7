export { parseImportFile } from './parseImportFile';
export { listOverlappingCompoundIds } from './plan/overlap';
export { planImport } from './plan/planImport';
export { getWrittenDateRange, listWrittenRecords } from './plan/summarizeWrites';
export type { ImportPlan } from './plan/types';
export { isQuestionAnswered, type ImportAnswers, type ImportQuestion } from './questions';
export {
  findFileRefusal,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  type RefusalCode,
} from './refusals';
export type { RowError, RowErrorCode } from './rowErrors';
export { DEFAULT_IMPORT_TIME } from './table/readValues';
export type { ImportColumn, ImportOptions, ParsedImport } from './types';
export { COLUMN_ROLES, type ColumnRole } from './vocabulary/headers';
