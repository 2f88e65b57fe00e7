import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { parseText, readFixture } from './helpers';

const DECIMAL_PATTERN = /(?<![\d.:])(\d+)\.(\d+)(?![\d.])/g;

function mapCells(rows: string[][], convertCell: (cell: string) => string): string[][] {
  return rows.map((row) => row.map(convertCell));
}

const VARIANTS: Record<string, (rows: string[][]) => string> = {
  commas: (rows) => Papa.unparse(rows, { delimiter: ',' }),
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'every cell quoted': (rows) => Papa.unparse(rows, { quotes: true }),
  'decimal commas': (rows) =>
    Papa.unparse(
      mapCells(rows, (cell) => cell.replace(DECIMAL_PATTERN, '$1,$2')),
      { delimiter: ';' },
    ),
  'upper case': (rows) => Papa.unparse(rows).toUpperCase(),
  'lower case': (rows) => Papa.unparse(rows).toLowerCase(),
  'a byte order mark': (rows) => `\uFEFF${Papa.unparse(rows)}`,
  'a title': (rows) => Papa.unparse([['My diary'], ...rows]),
  'empty rows': (rows) => Papa.unparse(rows.flatMap((row) => [row, row.map(() => '')])),
};

/** Omits line numbers and letter case, which the variants change. */
function readRecords(text: string): unknown {
  const { doses, weights, checkIns, rowErrors, questions, refusal } = parseText(text, {
    answers: { weightUnit: 'kg' },
  });
  const json = JSON.stringify({ doses, weights, checkIns, rowErrors, questions, refusal });
  return JSON.parse(json.toLowerCase(), (key, value) => (key === 'line' ? undefined : value));
}

describe.each([
  ['shotsy-2026-us.csv', ','],
  ['shotsy-2025-level-layout.csv', ','],
  ['spreadsheet.csv', ';'],
  ['withings.csv', ','],
  ['renpho-health.csv', ','],
  ['openscale-v3.csv', ','],
  ['libra.csv', ';'],
  ['fitbit.csv', ','],
])('the sample %s', (fileName, delimiter) => {
  const text = readFixture(fileName);
  const rows = Papa.parse<string[]>(text, { delimiter }).data;

  it.each(Object.entries(VARIANTS))('gives the same records when saved with %s', (_, saveRows) => {
    expect(readRecords(saveRows(rows))).toEqual(readRecords(text));
  });
});
