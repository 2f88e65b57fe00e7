import type { TableName } from '../export';
import { readBackup } from './json/readBackup';
import { convertShotsyToTable } from './json/shotsyTable';
import { assertPlainText, assertUtf8, RefusalError } from './refusals';
import { importTable } from './table/importTable';
import { readTable } from './table/readTable';
import { createParsedImport, type ImportOptions, type ParsedImport } from './types';

/** The other CSV files of an export hold plans and supplies, whose amounts are not doses. */
const IMPORTABLE_TABLE_NAMES: readonly TableName[] = ['doseLogs', 'weightEntries', 'checkIns'];

/** Reads a Halflight JSON export, a Shotsy JSON export or delimited text. It never throws for bad input. */
export function parseImportFile(fileText: string, options: ImportOptions): ParsedImport {
  const text = fileText.replace(/^\uFEFF/, '');
  try {
    assertPlainText(text);
    return /^\s*(\{|\[\s*[{[\]"])/.test(text)
      ? parseJsonFile(text, options)
      : parseTableFile(text, options);
  } catch (error) {
    if (error instanceof RefusalError) return createParsedImport({ refusal: error.code });
    throw error;
  }
}

function parseTableFile(text: string, options: ImportOptions): ParsedImport {
  assertUtf8(text);
  const table = readTable(text);
  if (table.exportTableName && !IMPORTABLE_TABLE_NAMES.includes(table.exportTableName)) {
    throw new RefusalError('unsupportedExportTable');
  }
  return importTable(table, options);
}

function parseJsonFile(text: string, options: ImportOptions): ParsedImport {
  const json = parseJson(text);
  const backup = readBackup(json);
  if (backup) return createParsedImport({ ...backup, format: 'json' });

  const table = convertShotsyToTable(json);
  if (!table) throw new RefusalError('unknownJson');
  const answers = { ...options.answers, decimalSeparator: '.' } as const;
  return { ...importTable(table, { ...options, answers }), format: 'json', columns: [] };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RefusalError('invalidJson');
  }
}
