// Every length in this directory is in points (1/72 in). The style sheet and the height estimates
// that paginate the document both read these values.

export const PAGE_MARGIN = 40;
export const FOOTER_HEIGHT = 16;
export const FONT_SIZE = 8.5;
export const LINE_HEIGHT = 11.25;
export const SECTION_GAP = 15;
export const HEADING_HEIGHT = 19.5;
export const CELL_PADDING = { horizontal: 4.5, vertical: 2.25 };
export const RULE_WIDTH = 0.75;
export const REPORT_HEADER_HEIGHT = 51;
export const FIGURE = { gap: 6, padding: 7.5, valueHeight: 22.5 };
/** The column to the left of every chart, which holds its name and its value axis. */
export const CHART_LABEL_WIDTH = 120;
export const CHART_TITLE_HEIGHT = 24;
export const LANE_TITLE_HEIGHT = 18;

/** Advance widths in em, slightly above the means of Helvetica Neue, Roboto and Arial. */
const CHARACTER_WIDTHS = { regular: 0.56, narrow: 0.3, wide: 0.78, nonLatin: 1.2 };
const NARROW_CHARACTERS = /[ \u00A0\u202F.,:()·fijlrtI]/g;
const WIDE_CHARACTERS = /[A-HJ-Zmw%@&]/g;
const NON_LATIN_CHARACTERS = /[\u0370-\u1FFF\u2300-\u{10FFFF}]/gu;

export function estimateTextWidth(text: string): number {
  const { regular, narrow, wide, nonLatin } = CHARACTER_WIDTHS;
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const emCount =
    text.length * regular +
    countMatches(NARROW_CHARACTERS) * (narrow - regular) +
    countMatches(WIDE_CHARACTERS) * (wide - regular) +
    countMatches(NON_LATIN_CHARACTERS) * (nonLatin - regular);
  return emCount * FONT_SIZE;
}

/** Returns the height of `text` when it wraps at `maxWidth`, and 0 for absent or empty text. */
export function estimateTextHeight(text: string | undefined, maxWidth: number): number {
  if (!text) return 0;
  if (estimateTextWidth(text) <= maxWidth) return LINE_HEIGHT;

  let lineCount = 0;
  let lineWidth = Infinity;
  for (const word of text.split(/[ \n]+/)) {
    const wordWidth = estimateTextWidth(word);
    lineWidth += CHARACTER_WIDTHS.narrow * FONT_SIZE + wordWidth;
    if (lineWidth <= maxWidth) continue;
    lineCount += Math.max(1, Math.ceil(wordWidth / maxWidth));
    lineWidth = wordWidth % maxWidth;
  }
  return lineCount * LINE_HEIGHT;
}
