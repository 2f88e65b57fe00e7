import Papa from 'papaparse';
import { getUtcOffsetMinutes, MS_PER_MINUTE, padTwoDigits, type Instant } from '../time';
import { CSV_COLUMNS, type CellFormat } from './csvColumns';
import { FORMULA_PATTERN } from './formulaEscape';
import type { TableName } from './tables';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

export function formatCsv(tableName: TableName, rows: readonly object[], timeZone: string): string {
  const columns = Object.entries<CellFormat>(CSV_COLUMNS[tableName]).map(([name, format]) => ({
    name,
    format,
  }));
  const cellRows = rows.map((row: Partial<Record<string, unknown>>) =>
    columns.map(({ name, format }) => {
      const value = row[name];
      if (format === 'scalar' || value === null) return value;
      if (format === 'list' && Array.isArray(value)) return value.join('; ');
      if (format === 'json' || typeof value !== 'number') return JSON.stringify(value);
      // A record that has its own UTC offset keeps the clock time at which it was logged.
      const { utcOffsetMinutes = getUtcOffsetMinutes(value, timeZone) } = row;
      return formatInstant(value, Number(utcOffsetMinutes));
    }),
  );
  const headers = columns.map(({ name }) => name);
  // Quoting every cell is faster than searching each one for characters that need quotes.
  const csv = Papa.unparse([headers, ...cellRows], {
    quotes: true,
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** Returns ISO 8601 with seconds and an offset, such as "2027-01-04T08:00:00-05:00". */
function formatInstant(instant: Instant, utcOffsetMinutes: number): string {
  const dateTime = new Date(instant + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
  const minuteCount = Math.abs(utcOffsetMinutes);
  const offset = `${padTwoDigits(Math.floor(minuteCount / 60))}:${padTwoDigits(minuteCount % 60)}`;
  return `${dateTime}${utcOffsetMinutes < 0 ? '-' : '+'}${offset}`;
}
