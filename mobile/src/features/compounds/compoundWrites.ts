import { findBundledCompound } from '@halflight/core/compounds';
import {
  createDeletion,
  createUpsert,
  type Compound,
  type RecordWrite,
} from '@halflight/core/records';

/**
 * Returns the writes that store `compound` if it is new or its half-life differs from `current`.
 * A bundled compound with its bundled half-life needs no override record.
 */
export function createCompoundWrites(
  compound: Compound,
  current: Compound | undefined,
): RecordWrite[] {
  if (current && hasSameHalfLife(compound, current)) return [];
  const bundled = findBundledCompound(compound.id);
  return bundled && hasSameHalfLife(compound, bundled)
    ? [createDeletion('compound', compound.id)]
    : [createUpsert('compound', compound)];
}

function hasSameHalfLife(first: Compound, second: Compound): boolean {
  return (
    first.halfLifeHours === second.halfLifeHours && first.halfLifeSource === second.halfLifeSource
  );
}
