import type { CoachRecord } from '@halflight/core/api';
import {
  createCoachRecords,
  type CoachRecordOptions,
  type Conversation,
} from '@halflight/core/coach';
import type { Clock, DateRange } from '@halflight/core/time';
import { listCheckInsInRange } from './checkInRepository';
import type { Database } from './database';
import { matchDoseLogDates } from './doseLogRepository';
import { listRecords } from './recordRepository';
import { listScheduledDoses, SCHEDULE_TABLE_NAMES } from './scheduleRepository';
import { coachMessages } from './schema/entityTables';
import { findSetting } from './settingRepository';
import { listWeightEntriesInRange } from './weightEntryRepository';
import { listWorkoutsInRange } from './workoutRepository';

/** The tables that listCoachRecords reads. */
export const COACH_RECORD_TABLE_NAMES = [
  ...SCHEDULE_TABLE_NAMES,
  'weightEntry',
  'checkIn',
  'workout',
] as const;

/** Newest first. */
export function listCoachRecords(
  database: Database,
  range: DateRange,
  options: CoachRecordOptions,
  clock: Clock,
): CoachRecord[] {
  const logCondition = matchDoseLogDates(range);
  const sources = {
    doseLogs: listRecords(database, 'doseLog', logCondition),
    scheduledDoses: listScheduledDoses(database, range, clock),
    weightEntries: listWeightEntriesInRange(database, range),
    checkIns: listCheckInsInRange(database, range),
    workouts: listWorkoutsInRange(database, range),
  };
  return createCoachRecords(sources, options);
}

export function readConversation(database: Database): Conversation {
  const { createdAt, id } = coachMessages;
  return {
    messages: database.select().from(coachMessages).orderBy(createdAt, id).all(),
    contextChangedAt: findSetting(database, 'coachContextChangedAt'),
  };
}
