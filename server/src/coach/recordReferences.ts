import type { CoachRecord } from '@halflight/core/api';

/** Matches citations such as " [r1]" and " (r2, r3)". */
const INLINE_REFERENCES_PATTERN = / ?[[(]r\d+(?:, ?r\d+)*[\])]/g;

/** Replaces each id with a reference, so that a provider cannot link requests by record id. */
export function assignReferences(records: readonly CoachRecord[]): CoachRecord[] {
  return records.map((record, index) => ({ ...record, id: formatReference(index) }));
}

/** Returns the distinct ids of the referenced `records`. Unknown references are dropped. */
export function resolveReferences(
  references: readonly string[],
  records: readonly CoachRecord[],
): string[] {
  const citedRecords = records.filter((_, index) => references.includes(formatReference(index)));
  return [...new Set(citedRecords.map((record) => record.id))];
}

export function removeInlineReferences(text: string): string {
  return text.replace(INLINE_REFERENCES_PATTERN, '');
}

function formatReference(index: number): string {
  return `r${index + 1}`;
}
