import * as z from 'zod';
import { assertRowCount } from '../refusals';
import type { Table } from '../table/readTable';

const HEADERS = [
  'Date',
  'Medication',
  'Dose',
  'Dose unit',
  'Site',
  'Taken',
  'Notes',
  'Weight',
  'Weight unit',
  'Side effects',
] as const;

type Entry = Partial<Record<(typeof HEADERS)[number], string>>;

/** Any scalar becomes cell text, so that the table importer validates it and reports its row. */
const cellSchema = z
  .union([z.string(), z.number(), z.boolean()])
  .nullish()
  .transform((value) => String(value ?? ''));

/** Epoch seconds can have a fraction. */
const timestampSchema = cellSchema.transform((text) => text.replace(/^(\d+)\.\d+$/, '$1'));

const shotSchema = z.object({
  timestamp: timestampSchema,
  medicationName: cellSchema,
  deliveryMethod: cellSchema,
  dosageStrength: cellSchema,
  unit: cellSchema,
  injectionSite: cellSchema,
  taken: cellSchema,
  notes: cellSchema,
});

const daySchema = z.object({
  shots: z.array(shotSchema).nullish(),
  Weight: z.object({ date: timestampSchema, value: cellSchema, unit: cellSchema }).nullish(),
  sideEffectRecords: z
    .array(z.object({ date: timestampSchema, name: cellSchema, severity: cellSchema }))
    .nullish(),
  sideEffects: z.record(z.string(), cellSchema).nullish(),
});

/** Each element of `days` maps a day's epoch seconds to its entries. */
const shotsyFileSchema = z.object({ days: z.array(z.record(z.string(), daySchema)) });

/** Flattens Shotsy's JSON export to one row per entry. Returns null for any other JSON. */
export function convertShotsyToTable(json: unknown): Table | null {
  const result = shotsyFileSchema.safeParse(json);
  if (!result.success) return null;

  const entries = result.data.days
    .flatMap((daysByTimestamp) => Object.entries(daysByTimestamp))
    .flatMap(([dayTimestamp, day]) => listEntries(timestampSchema.parse(dayTimestamp), day));
  assertRowCount(entries.length);
  const rows = entries.map((entry, index) => ({
    line: index + 1,
    cells: HEADERS.map((header) => entry[header] ?? ''),
  }));
  return { headers: [...HEADERS], rows, weightUnit: null, exportTableName: null, rowErrors: [] };
}

function listEntries(dayTimestamp: string, day: z.infer<typeof daySchema>): Entry[] {
  const shots = (day.shots ?? []).map((shot): Entry => ({
    Date: shot.timestamp,
    Medication: getMedicationName(shot),
    Dose: shot.dosageStrength,
    'Dose unit': shot.unit || 'mg',
    Site: shot.injectionSite,
    Taken: shot.taken || 'true',
    Notes: shot.notes,
  }));
  const weights: Entry[] = day.Weight
    ? [{ Date: day.Weight.date, Weight: day.Weight.value, 'Weight unit': day.Weight.unit }]
    : [];

  // `sideEffects` repeats `sideEffectRecords` without their times.
  const records = day.sideEffectRecords ?? [];
  const undatedRecords = Object.entries(day.sideEffects ?? {})
    .filter(([name]) => !records.some((record) => record.name === name))
    .map(([name, severity]) => ({ date: dayTimestamp, name, severity }));
  const sideEffects = [...records, ...undatedRecords]
    .filter(({ severity }) => severity !== '0')
    .map(({ date, name }): Entry => ({ Date: date, 'Side effects': name }));

  return [...shots, ...weights, ...sideEffects];
}

/** A tablet becomes a compound of its own, because its amounts do not add to an injection's level. */
function getMedicationName({ medicationName, deliveryMethod }: z.infer<typeof shotSchema>): string {
  return /^(injection)?$/i.test(deliveryMethod)
    ? medicationName
    : `${medicationName} (${deliveryMethod})`;
}
