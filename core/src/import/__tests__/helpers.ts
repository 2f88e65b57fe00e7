import { readFileSync } from 'node:fs';
import { convertToLocalDateTimeAtOffset } from '../../time';
import { parseImportFile } from '../parseImportFile';
import type { ImportOptions, ParsedImport } from '../types';

const TIME_ZONE = 'Europe/Berlin';

export function readFixture(fileName: string): string {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8');
}

export function parseText(text: string, options: Partial<ImportOptions> = {}): ParsedImport {
  return parseImportFile(text, { locale: 'en-US', timeZone: TIME_ZONE, ...options });
}

export function parseLines(lines: string[], options?: Partial<ImportOptions>): ParsedImport {
  return parseText(lines.join('\n'), options);
}

/** Returns one "<local time> <compound> <amount> <unit>" string per dose. */
export function formatDoses({ doses }: ParsedImport): string[] {
  return doses.map((dose) => {
    const dateTime = convertToLocalDateTimeAtOffset(dose.takenAt, dose.utcOffsetMinutes);
    return `${dateTime} ${dose.compoundId ?? dose.compoundName} ${dose.amount} ${dose.unit}`;
  });
}

/** Returns one "<local time> <kg to two decimals>" string per weight. */
export function formatWeights({ weights }: ParsedImport): string[] {
  return weights.map(({ measuredAt, utcOffsetMinutes, valueKg }) => {
    return `${convertToLocalDateTimeAtOffset(measuredAt, utcOffsetMinutes)} ${valueKg.toFixed(2)}`;
  });
}
