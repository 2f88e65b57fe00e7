import { indexById, sortBy } from '../collections';
import type { DoseLog } from '../records';
import type { ScheduledDose } from '../schedule';
import { getPatternDays } from '../schedule/cadence';
import {
  getFirstSlot,
  getSlot,
  getSlotDay,
  type CompoundSchedule,
} from '../schedule/compoundSchedule';
import {
  findNextPlannedDose,
  iteratePlannedDoses,
  type PlannedDose,
} from '../schedule/plannedDoses';
import type { StagePeriod } from '../schedule/stagePeriods';
import { convertToEpochDay, DAYS_PER_WEEK, getDatePart, joinDateTime } from '../time';
import { getEffectiveQuantity, type Quantity } from '../units';
import { getDoseLogDate } from './recordDates';

/** The interval assumed for a log that has no scheduled dose. */
const UNSCHEDULED_SPAN_DAYS = DAYS_PER_WEEK;

/** The logs and scheduled doses of one compound, in every protocol. */
export interface DoseHistory {
  /** The schedule of the selected protocol compound. Null for a compound without a protocol. */
  schedule: CompoundSchedule | null;
  /** Ordered by `dueAt`. */
  doses: readonly ScheduledDose[];
  logs: readonly DoseLog[];
}

/** The days that one logged dose accounts for. Days are epoch days, and end days are exclusive. */
export interface DoseSpan {
  quantity: Quantity;
  /** Null when the log is not linked to a dose of the schedule. */
  period: StagePeriod | null;
  startDay: number;
  endDay: number;
  /** The first day of the next pause, rest or end of the protocol, or Infinity. */
  gapStartDay: number;
}

/** Returns at most one span per day, in order. Extra doses within a scheduled span are omitted. */
export function listDoseSpans(history: DoseHistory): DoseSpan[] {
  const candidates = listCandidateSpans(history).sort(
    (first, second) =>
      first.startDay - second.startDay || Number(!first.period) - Number(!second.period),
  );
  const spans: DoseSpan[] = [];
  for (const span of candidates) {
    const previous = spans.at(-1);
    const isExtra = !span.period && previous?.period && span.startDay < previous.endDay;
    if (!isExtra && span.startDay !== previous?.startDay) spans.push(span);
  }
  return spans;
}

function listCandidateSpans({ schedule, doses, logs }: DoseHistory): DoseSpan[] {
  const sortedLogs = sortBy(logs, ({ takenAt }) => takenAt);
  if (!schedule) return sortedLogs.map((log) => createSpan(log, null, []));

  const doseIdsByLog = new Map(doses.map(({ log, id }) => [log, id]));
  const plannedDosesById = indexById(listPlannedDoses(schedule, doses));
  const inactiveStartDays = listInactiveStartDays(schedule);
  const scheduleStartDay = getSlotDay(getFirstSlot(schedule));

  return sortedLogs.flatMap((log) => {
    const doseId = doseIdsByLog.get(log);
    const period = (doseId && plannedDosesById.get(doseId)?.period) || null;
    const span = createSpan(log, period, inactiveStartDays);
    const isOfOtherProtocol = doseId !== undefined && period === null;
    return isOfOtherProtocol && span.startDay >= scheduleStartDay ? [] : span;
  });
}

function createSpan(
  log: DoseLog,
  period: StagePeriod | null,
  inactiveStartDays: readonly number[],
): DoseSpan {
  const startDay = convertToEpochDay(getDoseLogDate(log));
  const restStartDay = period && period.stage.restWeeks > 0 ? period.endDay : Infinity;
  const inactiveStartDay = inactiveStartDays.find((day) => day > startDay) ?? Infinity;
  // A late log can fall on a rest day, and still accounts for its own day.
  const gapStartDay = Math.max(startDay + 1, Math.min(restStartDay, inactiveStartDay));
  const dayCount = period ? getPatternDays(period.stage) : UNSCHEDULED_SPAN_DAYS;
  const endDay = Math.min(startDay + dayCount, gapStartDay);
  return { quantity: getEffectiveQuantity(log), period, startDay, endDay, gapStartDay };
}

function listPlannedDoses(
  schedule: CompoundSchedule,
  doses: readonly ScheduledDose[],
): PlannedDose[] {
  const [first] = doses;
  const last = doses.at(-1);
  if (!first || !last) return [];
  return [
    ...iteratePlannedDoses(schedule, convertToEpochDay(first.date), convertToEpochDay(last.date)),
  ];
}

/** Returns the day after each pause or end. A pause that removed no dose changed nothing. */
function listInactiveStartDays(schedule: CompoundSchedule): number[] {
  return schedule.inactiveIntervals.flatMap(({ startAt }) => {
    const day = convertToEpochDay(getDatePart(startAt));
    const nextDose = findNextPlannedDose(
      schedule,
      getSlot(day),
      ({ date, time }) => joinDateTime(date, time) > startAt,
    );
    return nextDose?.isActive ? [] : day + 1;
  });
}
