import { buildDiary, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { buildDoseLog, buildWeightEntry } from '@halflight/dev/testing/recordBuilders';
import type { DoseLog, WeightEntry } from '../../records';
import { calculateInsights, type Insights } from '../calculateInsights';

// A `monthDay` is "MM-DD" in 2027. January 4 is a Monday.

export function getMorningInstant(monthDay: string): number {
  return Date.parse(`2027-${monthDay}T08:00Z`);
}

export function buildLogs(monthDays: string[], overrides: Partial<DoseLog> = {}): DoseLog[] {
  return monthDays.map((day) => buildDoseLog({ takenAt: getMorningInstant(day), ...overrides }));
}

export function buildWeights(valuesByMonthDay: Record<string, number>): WeightEntry[] {
  return Object.entries(valuesByMonthDay).map(([monthDay, valueKg]) =>
    buildWeightEntry({ valueKg, measuredAt: getMorningInstant(monthDay) }),
  );
}

/** Calculates for the first protocol compound, at noon UTC on the last day, with Monday weeks. */
export function calculateForRange(
  parts: DiaryRecords[],
  startMonthDay: string,
  endMonthDay: string,
): Insights {
  const diary = buildDiary(...parts);
  const protocolCompoundId = diary.protocolCompound[0]?.id ?? null;
  const range = { startDate: `2027-${startMonthDay}`, endDate: `2027-${endMonthDay}` };
  return calculateInsights(
    diary,
    { subject: { compoundId: 'semaglutide', protocolCompoundId }, range, firstWeekday: 1 },
    { now: Date.parse(`${range.endDate}T12:00Z`), timeZone: 'UTC' },
  );
}
