import { COMMON_WORKOUT_TYPES, type Workout } from '@halflight/core/records';
import type { DateRange } from '@halflight/core/time';
import { desc, max, notInArray } from 'drizzle-orm';
import type { Database } from './database';
import { listRecords } from './recordRepository';
import { workouts } from './schema/entityTables';
import { matchDateRange } from './sql/matchDateRange';

/** Newest first. */
export function listWorkouts(database: Database): Workout[] {
  return database
    .select()
    .from(workouts)
    .orderBy(desc(workouts.loggedAt), desc(workouts.updatedAt))
    .all();
}

export function listWorkoutsInRange(database: Database, range: DateRange): Workout[] {
  const condition = matchDateRange(workouts.loggedAt, workouts.utcOffsetMinutes, range);
  return listRecords(database, 'workout', condition);
}

export function findFirstWorkout(database: Database): Workout | null {
  return database.select().from(workouts).orderBy(workouts.loggedAt).limit(1).get() ?? null;
}

/** Returns the workout types that the user named, most recently used first. */
export function listCustomWorkoutTypes(database: Database): string[] {
  return database
    .select({ type: workouts.type })
    .from(workouts)
    .where(notInArray(workouts.type, [...COMMON_WORKOUT_TYPES]))
    .groupBy(workouts.type)
    .orderBy(desc(max(workouts.loggedAt)))
    .all()
    .map(({ type }) => type);
}
