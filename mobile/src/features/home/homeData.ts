import { groupBy } from '@halflight/core/collections';
import {
  getLevelWindow,
  hasLoggedLevel,
  isShortHalfLife,
  type LevelEstimate,
} from '@halflight/core/levels';
import type { Compound } from '@halflight/core/records';
import {
  buildDoseAgenda,
  generateScheduledDoses,
  listScheduleConflicts,
  summarizeProtocols,
  type ProtocolSummary,
  type ScheduledDose,
} from '@halflight/core/schedule';
import { addDays, getToday, getWeekRange, type Clock } from '@halflight/core/time';
import type { Database } from '../../db/database';
import { listCompoundsByRelevance, readLevelEstimates } from '../../db/levelRepository';
import { readCurrentScheduleRecords } from '../../db/scheduleRepository';
import { buildCalendarDays, type CalendarDay } from '../calendar/calendarDays';

/** Long enough to hold two weekly doses. */
export const RECENT_DAY_COUNT = 14;
const MAX_LEVEL_COMPOUND_COUNT = 2;

export interface LevelSummary {
  compound: Compound;
  /** One per unit. */
  estimates: LevelEstimate[];
}

export interface HomeData {
  protocolSummaries: ProtocolSummary[];
  hasConflicts: boolean;
  week: CalendarDay[];
  /** Every due dose, or else the next. The doses of a group are due at the same instant. */
  doseGroups: ScheduledDose[][];
  missedDoses: ScheduledDose[];
  /** Within the last RECENT_DAY_COUNT days. */
  recentMissedCount: number;
  levelSummaries: LevelSummary[];
}

interface HomeOptions {
  firstWeekday: number;
  usedCompounds: readonly Compound[];
}

export function readHomeData(
  database: Database,
  { firstWeekday, usedCompounds }: HomeOptions,
  clock: Clock,
): HomeData {
  const today = getToday(clock);
  const range = {
    startDate: addDays(today, -RECENT_DAY_COUNT),
    endDate: getLevelWindow('full', clock).endDate,
  };
  const records = readCurrentScheduleRecords(database, clock, range.startDate);
  const doses = generateScheduledDoses(records, range, clock);
  const { dueDoses, missedDoses, nextDoses } = buildDoseAgenda(records, clock);

  function readLevelSummary(compound: Compound): LevelSummary {
    const span = isShortHalfLife(compound.halfLifeHours) ? 'week' : 'full';
    const estimates = readLevelEstimates(database, compound, doses, getLevelWindow(span, clock));
    return { compound, estimates: estimates.filter(hasLoggedLevel) };
  }

  return {
    protocolSummaries: summarizeProtocols(records, clock),
    hasConflicts: listScheduleConflicts(records).length > 0,
    week: buildCalendarDays(records, getWeekRange(today, firstWeekday), clock),
    doseGroups: dueDoses.length > 0 ? groupByDueAt(dueDoses) : groupByDueAt(nextDoses).slice(0, 1),
    missedDoses,
    recentMissedCount: doses.filter(({ status }) => status === 'missed').length,
    levelSummaries: listCompoundsByRelevance(database, usedCompounds, clock)
      .slice(0, MAX_LEVEL_COMPOUND_COUNT)
      .map(readLevelSummary)
      .filter(({ estimates }) => estimates.length > 0),
  };
}

function groupByDueAt(sortedDoses: readonly ScheduledDose[]): ScheduledDose[][] {
  return [...groupBy(sortedDoses, ({ dueAt }) => dueAt).values()];
}
