import { sortBy } from '../collections';
import { getDoseLogDate } from '../records';
import { getPatternDays, type ScheduledDose, type StageDateRange } from '../schedule';
import { convertToEpochDay, DAYS_PER_WEEK } from '../time';
import { getEffectiveQuantity, type Quantity } from '../units';
import type { DoseHistory } from './doseHistory';

/** The days that one logged dose accounts for. Days are epoch days, and `endDay` is exclusive. */
export interface DoseSpan {
  quantity: Quantity;
  /** Null when the log is not linked to a dose of the subject's schedule. */
  dose: ScheduledDose | null;
  startDay: number;
  endDay: number;
  gapStartDay: number;
}

interface SpanLimits {
  intervalDays: number;
  /** The first day of the next pause or rest, or the day after the schedule ends. */
  gapStartDay: number;
}

const UNSCHEDULED_LIMITS: SpanLimits = { intervalDays: DAYS_PER_WEEK, gapStartDay: Infinity };

/** Returns at most one span per day, in order. Extra doses within a scheduled span are omitted. */
export function listDoseSpans(history: DoseHistory): DoseSpan[] {
  const linkedFirst = sortBy(listCandidateSpans(history), ({ dose }) => (dose ? 0 : 1));
  const spans: DoseSpan[] = [];
  for (const span of sortBy(linkedFirst, ({ startDay }) => startDay)) {
    const previous = spans.at(-1);
    const isExtra = !span.dose && previous?.dose && span.startDay < previous.endDay;
    if (!isExtra && span.startDay !== previous?.startDay) spans.push(span);
  }
  return spans;
}

function listCandidateSpans({ doses, logs, stageRanges }: DoseHistory): DoseSpan[] {
  const dosesByLog = new Map(doses.map((dose) => [dose.log, dose]));
  const limitsByDay = indexLimitsByDay(stageRanges);

  return sortBy(logs, ({ takenAt }) => takenAt).map((log) => {
    const dose = dosesByLog.get(log) ?? null;
    const startDay = convertToEpochDay(getDoseLogDate(log));
    const scheduleDay = dose ? convertToEpochDay(dose.date) : startDay;
    const limits = limitsByDay.get(scheduleDay) ?? UNSCHEDULED_LIMITS;
    // A late log can fall on a rest day, and still accounts for its own day.
    const gapStartDay = Math.max(startDay + 1, limits.gapStartDay);
    const endDay = Math.min(startDay + limits.intervalDays, gapStartDay);
    return { quantity: getEffectiveQuantity(log), dose, startDay, endDay, gapStartDay };
  });
}

function indexLimitsByDay(stageRanges: readonly StageDateRange[]): Map<number, SpanLimits> {
  const limitsByDay = new Map<number, SpanLimits>();
  for (const { stage, startDate, endDate } of stageRanges.toReversed()) {
    const endDay = convertToEpochDay(endDate) + 1;
    const gapStartDay = limitsByDay.get(endDay)?.gapStartDay ?? endDay;
    const limits = { intervalDays: getPatternDays(stage), gapStartDay };
    for (let day = convertToEpochDay(startDate); day < endDay; day += 1) {
      limitsByDay.set(day, limits);
    }
  }
  return limitsByDay;
}
