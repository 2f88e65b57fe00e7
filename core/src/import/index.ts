export { truncateText } from './cells/text';
export { parseImportFile } from './parseImportFile';
export { listOverlappingCompoundIds } from './plan/overlap';
export { planImport } from './plan/planImport';
export {
  getWrittenDateRange,
  listEntries,
  listWrittenRecords,
  selectSampleEntries,
  type ImportEntry,
} from './plan/summarizeWrites';
export type { ImportPlan } from './plan/types';
export { isQuestionAnswered, type ImportAnswers, type ImportQuestion } from './questions';
export {
  findFileRefusal,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
  type RefusalCode,
} from './refusals';
export type { RowError } from './rowErrors';
export { DEFAULT_IMPORT_TIME } from './table/readValues';
export type { ImportColumn, ParsedImport } from './types';
export { COLUMN_ROLES } from './vocabulary/headers';
