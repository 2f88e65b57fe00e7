import {
  createCsvExport,
  createJsonExport,
  type ExportFile,
  type ExportSource,
} from '@halflight/core/export';
import type { Clock } from '@halflight/core/time';
import type { Database } from '../../db/database';
import { readDiarySnapshot } from '../../db/recordRepository';

export const EXPORT_FORMATS = ['json', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export async function createExportFile(
  database: Database,
  format: ExportFormat,
  account: Omit<ExportSource, 'diary'>,
  clock: Clock,
): Promise<ExportFile> {
  const source = { ...account, diary: readDiarySnapshot(database) };
  return format === 'json' ? createJsonExport(source, clock) : createCsvExport(source, clock);
}
