import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { Database } from './database';
import type { LocalStore } from './localStore';
import { deviceValues } from './schema/deviceTables';
import { replaceRows } from './sql/replaceRows';

/** Describes a value that stays on this device. The module that owns the value declares it. */
export interface DeviceValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export function readDeviceValue<Value>(
  database: Database,
  { key, schema, defaultValue }: DeviceValue<Value>,
): Value {
  const row = database.select().from(deviceValues).where(eq(deviceValues.key, key)).get();
  return row ? schema.parse(JSON.parse(row.json)) : defaultValue;
}

/** Stores `value` as part of a commit that is in progress. */
export function storeDeviceValue<Value>(
  database: Database,
  { key }: DeviceValue<Value>,
  value: Value,
): void {
  replaceRows(database, deviceValues, [{ key, json: JSON.stringify(value) }]);
}

/** Stores `value` in a commit of its own. */
export function writeDeviceValue<Value>(
  store: LocalStore,
  deviceValue: DeviceValue<Value>,
  value: Value,
): void {
  store.commit({ origin: 'system', tableNames: ['deviceValue'] }, () => {
    storeDeviceValue(store.database, deviceValue, value);
  });
}
