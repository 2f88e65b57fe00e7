import { calculateInsights } from '@halflight/core/insights';
import { MS_PER_DAY } from '@halflight/core/time';
import {
  buildDiary,
  buildPlan,
  convertToWrites,
  type DiaryRecords,
} from '@halflight/dev/testing/diaryBuilders';
import { createTestStore } from '@halflight/dev/testing/localStore';
import {
  buildCheckIn,
  buildDoseLog,
  buildWeightEntry,
  buildWorkout,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { listCustomSideEffects } from '../checkInRepository';
import type { Database } from '../database';
import { readInsights } from '../insightsRepository';
import { findPreviousWeightEntry, listWeightEntriesInRange } from '../weightEntryRepository';
import { listCustomWorkoutTypes } from '../workoutRepository';
import { writeRecords } from '../writeRecords';

const clock = { now: Date.parse('2027-03-03T12:00Z'), timeZone: 'UTC' };
const selection = { period: 'fourWeeks', subjectId: null, firstWeekday: 1 } as const;
const mondays = Array.from(
  { length: 9 },
  (_, index) => Date.parse('2027-01-04T08:00Z') + index * 7 * MS_PER_DAY,
);
const weeklyEntries = {
  doseLog: mondays.map((takenAt) => buildDoseLog({ takenAt })),
  weightEntry: mondays.map((measuredAt, index) =>
    buildWeightEntry({ measuredAt, valueKg: 90 - index }),
  ),
  workout: mondays.map((loggedAt) => buildWorkout({ loggedAt })),
  checkIn: ['2027-02-03', '2027-02-04'].map((date) => buildCheckIn({ date })),
};

async function createDatabase(...parts: DiaryRecords[]): Promise<Database> {
  const store = await createTestStore();
  writeRecords(store, parts.flatMap(convertToWrites), clock.now);
  return store.database;
}

describe('readInsights', () => {
  it('gives the same figures as a calculation on the whole diary', async () => {
    const plan = buildPlan();
    const database = await createDatabase(plan, weeklyEntries);
    const options = {
      subject: { compoundId: 'semaglutide', protocolCompoundId: plan.protocolCompound[0].id },
      range: { startDate: '2027-02-04', endDate: '2027-03-03' },
      firstWeekday: 1,
    };
    const { weightEntries, ...expected } = calculateInsights(
      buildDiary(plan, weeklyEntries),
      options,
      clock,
    );

    expect(readInsights(database, selection, clock).report).toMatchObject(expected);
  });

  it('has no report while a requirement is unmet', async () => {
    const database = await createDatabase({ ...weeklyEntries, weightEntry: [] });

    expect(readInsights(database, selection, clock).report).toBeNull();
  });

  it('selects the logged compound when the selected protocol was deleted', async () => {
    const database = await createDatabase(weeklyEntries);

    const { report } = readInsights(database, { ...selection, subjectId: 'deleted' }, clock);

    expect(report?.subject).toMatchObject({ compoundId: 'semaglutide', protocolCompoundId: null });
  });
});

describe('entry repositories', () => {
  it('matches a date range at the UTC offset of each entry', async () => {
    const measuredAt = Date.parse('2027-02-01T04:30Z');
    const database = await createDatabase({
      weightEntry: [
        buildWeightEntry({ id: 'january', measuredAt, utcOffsetMinutes: -480 }),
        buildWeightEntry({ id: 'february', measuredAt, utcOffsetMinutes: 0 }),
      ],
    });

    const entries = listWeightEntriesInRange(database, {
      startDate: '2027-01-31',
      endDate: '2027-01-31',
    });

    expect(entries.map(({ id }) => id)).toEqual(['january']);
  });

  it('finds the weight before the edited entry', async () => {
    const weightEntry = [1, 2, 3].map((day) =>
      buildWeightEntry({ id: `day-${day}`, measuredAt: day * MS_PER_DAY }),
    );
    const database = await createDatabase({ weightEntry });

    expect(findPreviousWeightEntry(database, 2 * MS_PER_DAY, 'day-2')?.id).toBe('day-1');
  });

  it('lists custom side effects once, most recently used first', async () => {
    const database = await createDatabase({
      checkIn: [
        buildCheckIn({ date: '2027-01-04', sideEffects: ['nausea', 'Chills', 'Dry mouth'] }),
        buildCheckIn({ date: '2027-01-05', sideEffects: ['Dry mouth'] }),
      ],
    });

    expect(listCustomSideEffects(database)).toEqual(['Dry mouth', 'Chills']);
  });

  it('lists custom workout types once', async () => {
    const workout = ['walk', 'Rowing', 'Rowing'].map((type) => buildWorkout({ type }));

    expect(listCustomWorkoutTypes(await createDatabase({ workout }))).toEqual(['Rowing']);
  });
});
