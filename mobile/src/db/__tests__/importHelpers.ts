import { createJsonExport } from '@halflight/core/export';
import { parseImportFile, type ImportPlan } from '@halflight/core/import';
import { convertToWrites, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { buildExportSource } from '@halflight/dev/testing/exportBuilders';
import { createTestStore } from '@halflight/dev/testing/localStore';
import { createTestId } from '@halflight/dev/testing/recordBuilders';
import { commitImport, createImportPlan, type ImportReceipt } from '../importRepository';
import type { LocalStore } from '../localStore';
import { readDiarySnapshot } from '../recordRepository';
import { writeRecords } from '../writeRecords';

export const NOW = Date.parse('2027-02-01T12:00Z');
export const BACKUP_EDITED_AT = Date.parse('2027-01-15T12:00Z');

const CLOCK = { now: NOW, timeZone: 'UTC' };

export async function createStoreWith(
  records: DiaryRecords,
  editedAt = BACKUP_EDITED_AT,
): Promise<LocalStore> {
  const store = await createTestStore();
  writeRecords(store, convertToWrites(records), editedAt);
  return store;
}

export function exportJson({ database }: LocalStore): string {
  return createJsonExport(buildExportSource(readDiarySnapshot(database)), CLOCK).content;
}

export function planText({ database }: LocalStore, text: string): ImportPlan {
  const parsed = parseImportFile(text, { locale: 'en-US', timeZone: CLOCK.timeZone });
  return createImportPlan(database, parsed, createTestId, CLOCK);
}

export function importText(store: LocalStore, text: string): ImportReceipt {
  return commitImport(store, planText(store, text).writes, NOW);
}
