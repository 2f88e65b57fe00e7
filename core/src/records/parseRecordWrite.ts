import * as z from 'zod';
import { memoize } from '../memoize';
import { ENTITY_SCHEMAS, isEntity, type Entity, type RecordData } from './entities';
import { ID_PATTERN } from './fields';
import type { RecordWrite } from './recordWrite';
import { isSettingKey, SETTING_VALUE_SCHEMAS } from './setting';

interface UnvalidatedWrite {
  entity: string;
  id: string;
  data: unknown;
}

/** `message` names the invalid fields and never contains their values, which are health data. */
type WriteParseResult = { success: true; write: RecordWrite } | { success: false; message: string };

/** Compiles on first use, not at launch. Where it cannot generate code, zod returns the schema. */
const getCompiledSchema = memoize((entity: Entity) => z.compile(ENTITY_SCHEMAS[entity]));

/** Validates and sanitizes a write. Local writes, pushes and pulls all pass through it. */
export function parseRecordWrite({ entity, id, data }: UnvalidatedWrite): WriteParseResult {
  if (!isEntity(entity)) return { success: false, message: 'entity: unknown entity' };
  if (!ID_PATTERN.test(id)) return { success: false, message: 'id: invalid format' };
  if (data === null) return { success: true, write: { entity, id, data } };

  const result = getCompiledSchema(entity).safeParse(data);
  if (!result.success) return { success: false, message: formatIssues(result.error) };

  const message = findIdMismatch(entity, id, result.data);
  return message === null
    ? { success: true, write: { entity, id, data: result.data } }
    : { success: false, message };
}

/** Checks the entities whose id constrains their data. */
function findIdMismatch(entity: Entity, id: string, data: RecordData<Entity>): string | null {
  if (entity === 'checkIn' && 'date' in data) {
    return data.date === id ? null : 'date: must equal id';
  }
  if (entity === 'setting' && 'value' in data) {
    if (!isSettingKey(id)) return 'id: unknown setting key';
    return SETTING_VALUE_SCHEMAS[id].safeParse(data.value).success
      ? null
      : `value: invalid for setting ${id}`;
  }
  return null;
}

function formatIssues(error: z.ZodError): string {
  return error.issues
    .map((issue) => `${issue.path.join('.') || 'data'}: ${issue.message}`)
    .join('; ');
}
