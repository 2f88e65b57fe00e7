/**
 * Text that a spreadsheet would evaluate, and so gets a leading apostrophe. Text that already looks
 * escaped gets another, which keeps the escape reversible. papaparse's default pattern misses text
 * that contains a line break.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
