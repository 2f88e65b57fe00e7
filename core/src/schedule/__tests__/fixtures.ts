import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import type { DiarySnapshot, Stage } from '../../records';
import { convertToInstant, type Clock, type Instant } from '../../time';
import { generateScheduledDoses } from '../doses/generateScheduledDoses';
import type { ScheduledDose, ScheduleRecords } from '../types';

// Dates in these tests are MM-DD in 2027, in which January 4 is a Monday.

export function expandDate(monthDay: string): string {
  return `2027-${monthDay}`;
}

/** `dateTime` is `MM-DD HH:mm`. */
export function createClock(dateTime: string, timeZone = 'UTC'): Clock {
  return { now: convertToInstant(expandDate(dateTime.replace(' ', 'T')), timeZone), timeZone };
}

export function parseInstant(dateTime: string): Instant {
  return createClock(dateTime).now;
}

/** Builds a diary with one compound whose schedule starts on January 4. */
export function buildScheduleDiary(...stages: Partial<Stage>[]): DiarySnapshot {
  return buildDiary(buildPlan({ stages: stages.map(buildStage) }));
}

/** Every 7 days from January 4: 0.25 mg for 4 weeks, 0.5 mg for 4 weeks, then 1 mg. */
export function buildTitrationDiary(): DiarySnapshot {
  return buildScheduleDiary(
    { amount: 0.25, durationWeeks: 4 },
    { amount: 0.5, durationWeeks: 4 },
    { amount: 1 },
  );
}

/** Every 7 days from January 4: 2 weeks of doses and 1 week of rest, repeating. */
export function buildCycleDiary(): DiarySnapshot {
  const stages = [buildStage({ durationWeeks: 2, restWeeks: 1 })];
  return buildDiary(buildPlan({ stages, isRepeating: true }));
}

/** Returns the doses from January 1 through `endDate`. */
export function listDoses(
  records: ScheduleRecords,
  endDate: string,
  now = '01-01 00:00',
): ScheduledDose[] {
  const range = { startDate: expandDate('01-01'), endDate: expandDate(endDate) };
  return generateScheduledDoses(records, range, createClock(now));
}

export function getDose(records: ScheduleRecords, date: string, timeOfDayIndex = 0): ScheduledDose {
  const dose = listDoses(records, date).find(({ id }) => id.endsWith(`${date}:${timeOfDayIndex}`));
  if (!dose) throw new Error(`Expected a dose on ${date} with timeOfDayIndex ${timeOfDayIndex}`);
  return dose;
}

/** Formats each dose as its MM-DD date followed by the values of `fields`. */
export function formatDoses(
  doses: readonly ScheduledDose[],
  ...fields: ('amount' | 'unit' | 'time' | 'status')[]
): string[] {
  return doses.map((dose) => [dose.date.slice(5), ...fields.map((field) => dose[field])].join(' '));
}

export function getFirst<Item>(items: readonly Item[]): Item {
  const [item] = items;
  if (item === undefined) throw new Error('Expected at least one item, received none');
  return item;
}
