import JSZip from 'jszip';
import { getToday, type Clock } from '../time';
import { buildExportTables, type ExportSource } from './buildExportTables';
import { TABLE_NAMES } from './csvColumns';
import { formatCsv } from './formatCsv';
import { EXPORT_FORMAT_VERSION, type TableName } from './tables';

/** A global of Hermes and Node that ECMAScript's own type declarations lack. */
declare const TextEncoder: new () => { encode: (text: string) => Uint8Array };

export interface ExportFile<Content extends string | Uint8Array = string | Uint8Array> {
  fileName: string;
  mimeType: string;
  content: Content;
}

export function createJsonExport(source: ExportSource, clock: Clock): ExportFile<string> {
  const tables = buildExportTables(source, clock);
  const content = JSON.stringify({
    application: 'Halflight',
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: clock.now,
    timeZone: clock.timeZone,
    ...tables,
    user: tables.user[0],
    entitlement: tables.entitlement[0],
  });
  return { fileName: `halflight-${getToday(clock)}.json`, mimeType: 'application/json', content };
}

export async function createCsvExport(
  source: ExportSource,
  clock: Clock,
): Promise<ExportFile<Uint8Array>> {
  const tables = buildExportTables(source, clock);
  const zip = new JSZip();
  for (const tableName of TABLE_NAMES) {
    const csv = formatCsv(tableName, tables[tableName], clock.timeZone);
    zip.file(getCsvFileName(tableName), new TextEncoder().encode(csv), {
      date: new Date(clock.now),
    });
  }
  // Without a JIT, even the fastest DEFLATE level takes longer than the rest of the export.
  const content = await zip.generateAsync({ type: 'uint8array', compression: 'STORE' });
  return { fileName: `halflight-${getToday(clock)}.zip`, mimeType: 'application/zip', content };
}

export function getCsvFileName(tableName: TableName): string {
  return `${tableName.replace(/[A-Z]/g, '_$&').toLowerCase()}.csv`;
}
