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

/** Splits a cell that the doses of one day share. */
export function splitByDose(text: string): string[] {
  return text.split(/[\n|]/);
}

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A trailing high surrogate is half of a character.
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
