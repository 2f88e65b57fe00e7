import type { ParsedImport } from '../types';
import { planRestore } from './planRestore';
import { planTableImport } from './planTableImport';
import type { ImportPlan, PlanContext } from './types';

/** Compares a parsed file with the diary, and returns the writes that would import it. */
export function planImport(parsed: ParsedImport, context: PlanContext): ImportPlan {
  return parsed.backup
    ? { ...planRestore(parsed.backup, context), rowErrors: parsed.rowErrors }
    : planTableImport(parsed, context);
}
