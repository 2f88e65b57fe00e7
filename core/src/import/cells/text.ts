import { LIMITS } from '../../records';

const BLANK_PATTERN = /^\s*([-–—]+|n\/?a|null)?\s*$/i;

/** Returns true for an empty cell and for the placeholders that exports write instead. */
export function isBlank(text: string): boolean {
  return text === '' || BLANK_PATTERN.test(text);
}

/** Folds letter case, accents, full-width forms, dashes and whitespace. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .replace(/ß/g, 'ss');
}

/**
 * Splits at punctuation and camelCase boundaries into folded words. "#" and "%" count as words,
 * so that the header "Dose #" differs from "Dose".
 */
export function splitWords(text: string): string[] {
  return foldText(text.replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .split(/[\s_.,:;!?'’"*&/()[\]-]+/)
    .filter((word) => word !== '');
}

/**
 * Returns a function that finds the key of a phrase, ignoring everything that splitWords removes.
 * Each value of `synonymsByKey` is a comma-separated list.
 */
export function createSynonymLookup<Key extends string>(
  synonymsByKey: Partial<Record<Key, string>>,
): (phrase: string) => Key | null {
  const keysByPhrase = new Map<string, Key>();
  for (const key in synonymsByKey) {
    for (const synonym of synonymsByKey[key]?.split(',') ?? []) {
      keysByPhrase.set(splitWords(synonym).join(''), key);
    }
  }
  return (phrase) => keysByPhrase.get(splitWords(phrase).join('')) ?? null;
}

/** Caches `parse` by its argument. Most columns repeat a few values over thousands of rows. */
export function memoizeParser<Result extends object | string | null>(
  parse: (text: string) => Result,
): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    const cachedResult = resultsByText.get(text);
    if (cachedResult !== undefined) return cachedResult;
    const result = parse(text);
    resultsByText.set(text, result);
    return result;
  };
}

/** Splits a cell that the doses of one day share. */
export function splitByDose(text: string): string[] {
  return text.split(/[\n|]/);
}

export function joinNotes(notes: readonly string[]): string {
  return notes.filter((note) => note !== '').join('\n');
}

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A trailing high surrogate is half of a character.
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

export function truncateNote(note: string): string {
  return truncateText(note, LIMITS.noteLength.max);
}
