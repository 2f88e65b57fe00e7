/**
 * Lowercases `text` and removes accents and Markdown emphasis, so that patterns can be ASCII. The
 * German conditional "würde" becomes "wuerde", to stay distinct from the past tense "wurde".
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/wu\u0308rde/g, 'wuerde')
    .replace(/[\u0300-\u036f]|[\u00ad\u200b-\u200d*_`]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/μ/g, 'mc')
    .replace(/’/g, "'")
    .replace(/⁄/g, '/')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[^\S\n]+/g, ' ');
}

/** Returns a regular expression source that matches any of `sources`. */
export function joinAlternatives(sources: readonly string[]): string {
  return `(?:${sources.join('|')})`;
}

/** Like `joinAlternatives`, for whole words only. */
export function joinWordAlternatives(sources: readonly string[]): string {
  return `\\b${joinAlternatives(sources)}\\b`;
}
