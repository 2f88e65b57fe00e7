import { MS_PER_DAY } from '@halflight/core/time';
import { createSeededStore } from '@halflight/dev/testing/localStore';
import {
  buildCheckIn,
  buildWeightEntry,
  buildWorkout,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { listCustomSideEffects } from '../checkInRepository';
import { findPreviousWeightEntry, listWeightEntriesInRange } from '../weightEntryRepository';
import { listCustomWorkoutTypes } from '../workoutRepository';

describe('entry repositories', () => {
  it('matches a date range at the UTC offset of each entry', async () => {
    const measuredAt = Date.parse('2027-02-01T04:30Z');
    const { database } = await createSeededStore({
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
    const { database } = await createSeededStore({ weightEntry });

    expect(findPreviousWeightEntry(database, 2 * MS_PER_DAY, 'day-2')?.id).toBe('day-1');
  });

  it('lists custom side effects once, most recently used first', async () => {
    const { database } = await createSeededStore({
      checkIn: [
        buildCheckIn({ date: '2027-01-04', sideEffects: ['nausea', 'Chills', 'Dry mouth'] }),
        buildCheckIn({ date: '2027-01-05', sideEffects: ['Dry mouth'] }),
      ],
    });

    expect(listCustomSideEffects(database)).toEqual(['Dry mouth', 'Chills']);
  });

  it('lists custom workout types once', async () => {
    const workout = ['walk', 'Rowing', 'Rowing'].map((type) => buildWorkout({ type }));
    const { database } = await createSeededStore({ workout });

    expect(listCustomWorkoutTypes(database)).toEqual(['Rowing']);
  });
});
