import * as z from 'zod';
import { sumBy } from '../../collections';
import { EXPORT_FORMAT_VERSION, TABLE_NAME_BY_ENTITY } from '../../export';
import {
  ENTITIES,
  ENTITY_SCHEMAS,
  instantSchema,
  isSettingKey,
  parseRecordWrite,
  type Change,
  type Entity,
  type SettingKey,
} from '../../records';
import { assertRowCount, RefusalError } from '../refusals';
import type { RowError } from '../rowErrors';

/** A consent is given in the app, never by a file. */
const IS_RESTORED_BY_SETTING: Record<SettingKey, boolean> = {
  weightUnit: true,
  locale: true,
  heightCm: true,
  goalWeightKg: true,
  reminderDetailsOn: true,
  reminderFollowUpOn: true,
  coachWindowDays: true,
  coachContextChangedAt: true,
  analyticsOn: false,
  coachConsentedAt: false,
  coachNotesOn: false,
};

/** Omitting one of these records would restore an outdated amount, or resume an ended protocol. */
const SCHEDULE_HISTORY_ENTITIES: readonly Entity[] = ['scheduleRevision', 'protocolStatusChange'];

const envelopeSchema = z.looseObject({
  application: z.literal('Halflight'),
  formatVersion: z.int().positive(),
});

type JsonObject = Record<string, unknown>;

/**
 * Reads the stored records of a Halflight JSON export, or returns null for any other JSON. The
 * user, the entitlement and the computed tables are never read.
 */
export function readBackup(json: unknown): { backup: Change[]; rowErrors: RowError[] } | null {
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return null;
  if (envelope.formatVersion > EXPORT_FORMAT_VERSION) throw new RefusalError('newerFormat');

  const tables = ENTITIES.map((entity) => {
    const rows = envelope[TABLE_NAME_BY_ENTITY[entity]] ?? [];
    if (!Array.isArray(rows)) throw new RefusalError('invalidJson');
    return { entity, rows };
  });
  assertRowCount(sumBy(tables, ({ rows }) => rows.length));

  const backup: Change[] = [];
  const rowErrors: RowError[] = [];
  for (const { entity, rows } of tables) {
    rows.forEach((row: unknown, index) => {
      const fields = isJsonObject(row) ? row : {};
      if (!isRestored(entity, fields)) return;
      const change = parseBackupRow(entity, fields);
      if (change) {
        backup.push(change);
      } else if (SCHEDULE_HISTORY_ENTITIES.includes(entity)) {
        throw new RefusalError('invalidJson');
      } else {
        const value = TABLE_NAME_BY_ENTITY[entity];
        rowErrors.push({ line: index + 1, code: 'invalidRecord', value });
      }
    });
  }
  return { backup, rowErrors };
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

function isRestored(entity: Entity, { id, updatedAt }: JsonObject): boolean {
  // A bundled compound is exported for reference and has never been stored.
  if (entity === 'compound') return updatedAt !== null;
  const isKnownSetting = entity === 'setting' && typeof id === 'string' && isSettingKey(id);
  return !isKnownSetting || IS_RESTORED_BY_SETTING[id];
}

function parseBackupRow(entity: Entity, fields: JsonObject): Change | null {
  // Exported rows also carry computed fields, which the strict schemas reject.
  const data: JsonObject = {};
  for (const name in ENTITY_SCHEMAS[entity].shape) data[name] = fields[name];

  const updatedAt = instantSchema.safeParse(fields.updatedAt).data;
  if (typeof fields.id !== 'string' || updatedAt === undefined) return null;
  const result = parseRecordWrite({ entity, id: fields.id, data });
  return result.success ? { ...result.write, updatedAt, deleted: false } : null;
}
