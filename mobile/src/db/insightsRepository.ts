import {
  calculateInsights,
  LOG_MARGIN_DAYS,
  getPeriodRange,
  listRequirements,
  listSubjectOptions,
  type InsightRecords,
  type Insights,
  type Period,
  type Requirement,
  type SubjectOption,
} from '@halflight/core/insights';
import { getDoseLogDate } from '@halflight/core/records';
import type { PlanRecords } from '@halflight/core/schedule';
import {
  expandDateRange,
  getToday,
  type Clock,
  type DateRange,
  type LocalDate,
} from '@halflight/core/time';
import { and, eq } from 'drizzle-orm';
import { listCheckInsInRange } from './checkInRepository';
import type { Database } from './database';
import { getFirstRecordDate } from './diaryRepository';
import { findFirstDoseLog, matchDoseLogDates } from './doseLogRepository';
import { listRecords } from './recordRepository';
import { readPlanRecords, SCHEDULE_TABLE_NAMES } from './scheduleRepository';
import { doseLogs, weightEntries } from './schema/entityTables';
import { countRows } from './sql/countRows';
import { listWeightEntriesInRange } from './weightEntryRepository';
import { listWorkoutsInRange } from './workoutRepository';

/** The tables that readInsights reads. */
export const INSIGHTS_TABLE_NAMES = [
  ...SCHEDULE_TABLE_NAMES,
  'weightEntry',
  'workout',
  'checkIn',
] as const;

interface InsightsSelection {
  period: Period;
  /** Null, or the id of a subject that no longer exists, selects the first subject. */
  subjectId: string | null;
  firstWeekday: number;
}

export interface InsightsReport extends Insights {
  range: DateRange;
  subject: SubjectOption;
  subjects: SubjectOption[];
}

export interface InsightsResult {
  requirements: Requirement[];
  /** Null until every requirement is met. */
  report: InsightsReport | null;
}

export function readInsights(
  database: Database,
  { period, subjectId, firstWeekday }: InsightsSelection,
  clock: Clock,
): InsightsResult {
  const today = getToday(clock);
  const requirements = readRequirements(database, today);
  const plan = readPlanRecords(database);
  const subjects = listSubjectOptions(plan, listLoggedCompoundIds(database));
  const subject = subjects.find(({ id }) => id === subjectId) ?? subjects[0];
  if (!subject || requirements.some(({ isMet }) => !isMet)) return { requirements, report: null };

  const range = getPeriodRange(period, getFirstRecordDate(database, today), today);
  const records = { ...plan, ...readEntries(database, subject.compoundId, range) };
  const insights = calculateInsights(records, { subject, range, firstWeekday }, clock);
  return { requirements, report: { ...insights, range, subject, subjects } };
}

function readRequirements(database: Database, today: LocalDate): Requirement[] {
  const firstLog = findFirstDoseLog(database);
  const totals = {
    firstDoseLogDate: firstLog && getDoseLogDate(firstLog),
    doseLogCount: countRows(database, doseLogs),
    weightCount: countRows(database, weightEntries),
  };
  return listRequirements(totals, today);
}

function readEntries(
  database: Database,
  compoundId: string,
  range: DateRange,
): Omit<InsightRecords, keyof PlanRecords> {
  const logRange = expandDateRange(range, LOG_MARGIN_DAYS);
  const logCondition = and(eq(doseLogs.compoundId, compoundId), matchDoseLogDates(logRange));
  return {
    doseLog: listRecords(database, 'doseLog', logCondition),
    doseSkip: listRecords(database, 'doseSkip'),
    weightEntry: listWeightEntriesInRange(database, range),
    workout: listWorkoutsInRange(database, range),
    checkIn: listCheckInsInRange(database, range),
  };
}

function listLoggedCompoundIds(database: Database): string[] {
  const rows = database.selectDistinct({ compoundId: doseLogs.compoundId }).from(doseLogs).all();
  return rows.map(({ compoundId }) => compoundId);
}
