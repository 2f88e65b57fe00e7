import type { Change, RecordData } from '../records';
import type { ImportAnswers, ImportQuestion } from './questions';
import type { RefusalCode } from './refusals';
import type { RowError } from './rowErrors';
import type { ColumnRole } from './vocabulary/headers';

export interface ImportOptions {
  /** The device's BCP 47 tag. */
  locale: string;
  /** The IANA time zone of times that have no UTC offset. */
  timeZone: string;
  answers?: ImportAnswers;
}

interface ImportedRow {
  /** 1-based line of a table, or position of an entry in a JSON file. */
  line: number;
}

type DoseLogValues = Omit<
  RecordData<'doseLog'>,
  'compoundId' | 'protocolCompoundId' | 'stageId' | 'scheduledDoseId' | 'isLinkManual' | 'supplyId'
>;

/** `note` may exceed the record limit; planImport truncates it. */
export interface ImportedDose extends ImportedRow, DoseLogValues {
  /** Null when `compoundName` is not in the catalog. */
  compoundId: string | null;
  /** As the file spells it. */
  compoundName: string;
  /** False when the row has no time and DEFAULT_IMPORT_TIME was used. */
  hasTime: boolean;
}

export interface ImportedWeight extends ImportedRow, RecordData<'weightEntry'> {
  hasTime: boolean;
}

export interface ImportedCheckIn extends ImportedRow, RecordData<'checkIn'> {}

export interface ImportColumn {
  index: number;
  /** Empty when the column has no header. */
  header: string;
  /** The first distinct values of the column. */
  examples: string[];
  role: ColumnRole;
}

export interface ParsedImport {
  format: 'table' | 'json';
  /** Set when the whole file is unusable. Every list is then empty. */
  refusal: RefusalCode | null;
  doses: ImportedDose[];
  weights: ImportedWeight[];
  checkIns: ImportedCheckIn[];
  rowErrors: RowError[];
  /** The unanswered questions. No row is read until there are none. */
  questions: ImportQuestion[];
  /** The columns of a table that contain a value. */
  columns: ImportColumn[];
  /** Doses that the file marks as planned, missed or skipped. */
  untakenDoseCount: number;
  /** The restorable records of a Halflight JSON export, which keep their ids. */
  backup: Change[] | null;
}

export function createParsedImport(fields: Partial<ParsedImport>): ParsedImport {
  return {
    format: 'table',
    refusal: null,
    doses: [],
    weights: [],
    checkIns: [],
    rowErrors: [],
    questions: [],
    columns: [],
    untakenDoseCount: 0,
    backup: null,
    ...fields,
  };
}
