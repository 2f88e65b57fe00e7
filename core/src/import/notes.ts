import { LIMITS } from '../records';
import { truncateText } from './cells/text';

export function joinNotes(notes: readonly string[]): string {
  return notes.filter((note) => note !== '').join('\n');
}

export function truncateNote(note: string): string {
  return truncateText(note, LIMITS.noteLength.max);
}
