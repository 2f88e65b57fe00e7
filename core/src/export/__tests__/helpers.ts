import { buildExportSource } from '@halflight/dev/testing/exportBuilders';
import JSZip from 'jszip';
import type { DiarySnapshot } from '../../records';
import { createCsvExport, getCsvFileName } from '../exportFiles';
import type { TableName } from '../tables';

export const CLOCK = { now: Date.parse('2027-01-20T12:00Z'), timeZone: 'America/New_York' };

export async function exportCsvText(diary: DiarySnapshot, tableName: TableName): Promise<string> {
  const zip = await JSZip.loadAsync(
    (await createCsvExport(buildExportSource(diary), CLOCK)).content,
  );
  const file = zip.file(getCsvFileName(tableName));
  if (!file) throw new Error(`The zip has no file for tableName ${tableName}`);
  return file.async('string');
}
