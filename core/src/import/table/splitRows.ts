import Papa from 'papaparse';

export interface TableRow {
  /** 1-based. A row spans several lines when a quoted cell contains line breaks. */
  line: number;
  lastLine: number;
  cells: string[];
  hasUnclosedQuote: boolean;
}

/** Returns the first `maxRowCount` rows that are not empty. `text` must have "\n" line ends. */
export function splitRows(text: string, delimiter: string, maxRowCount: number): TableRow[] {
  const source = removeSpacesBeforeQuotes(text, delimiter);
  const rows: TableRow[] = [];
  let line = 1;
  let rowStart = 0;
  Papa.parse<string[]>(source, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text into lines before the first step.
    fastMode: false,
    step({ data: cells, errors, meta }, parser) {
      const lastLine = line + countLineBreaks(source, rowStart, meta.cursor - 1);
      if (cells.some((cell) => cell.trim() !== '')) {
        rows.push({ line, lastLine, cells, hasUnclosedQuote: errors.length > 0 });
      }
      line = lastLine + 1;
      rowStart = meta.cursor;
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** papaparse treats a quote as literal text unless it directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`("[^"]*")|([${delimiter}]) (?=")`, 'g'), '$1$2');
}

function countLineBreaks(text: string, startIndex: number, endIndex: number): number {
  return text.slice(startIndex, endIndex).split('\n').length - 1;
}
