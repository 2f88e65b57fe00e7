import { sortBy } from '../collections';
import type { Instant } from '../time';

interface CreatedRecord {
  id: string;
  createdAt: Instant;
}

/** Sorts by `createdAt`, then id, so that every device derives the same order. */
export function sortByCreation<Item extends CreatedRecord>(records: readonly Item[]): Item[] {
  return sortBy(
    sortBy(records, ({ id }) => id),
    ({ createdAt }) => createdAt,
  );
}

/** Returns a `createdAt` that sorts after all of `records`, even if this device's clock is behind. */
export function getNextCreatedAt(records: readonly CreatedRecord[], now: Instant): Instant {
  return Math.max(now, ...records.map(({ createdAt }) => createdAt + 1));
}
