import type { SettingKey, SettingValue } from '@halflight/core/records';
import type { Database } from './database';
import { findRecord } from './recordRepository';

/** Returns null when the user has not set the preference. */
export function findSetting<Key extends SettingKey>(
  database: Database,
  key: Key,
): SettingValue<Key> | null {
  // parseRecordWrite validated the value against its key before it was stored.
  return (findRecord(database, 'setting', key)?.value ?? null) as SettingValue<Key> | null;
}
