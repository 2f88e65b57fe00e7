import { truncateText } from '@halflight/core/import';

const MAX_DISPLAYED_LENGTH = 40;

/** Shortens the text of a cell, which can be of any length, to one phrase. */
export function formatCellText(text: string): string {
  return truncateText(text, MAX_DISPLAYED_LENGTH).replaceAll('\n', ' · ');
}
