import { convertFromEpochDay, convertToEpochDay, type DateRange, type LocalDate } from '../time';
import { convertAmount, type Quantity } from '../units';
import { MAX_DOSE_DELAY_DAYS, type DoseHistory } from './doseHistory';
import { listDoseSpans, type DoseSpan } from './doseSpans';

/** Consecutive days on which the logged amount and the stage stayed the same. */
export interface StageBand extends DateRange {
  /** The logged amount, in mg where the log has `equivalentMg`. */
  quantity: Quantity;
  /** Null for doses that were logged outside the protocol's schedule. */
  stageIndex: number | null;
}

/** Returns the bands that overlap `range`, clipped to it, in order and without overlaps. */
export function listStageBands(
  history: DoseHistory,
  range: DateRange,
  today: LocalDate,
): StageBand[] {
  const rangeStartDay = convertToEpochDay(range.startDate);
  const rangeLastDay = convertToEpochDay(range.endDate);
  const spans = mergeSpans(listDoseSpans(history));
  return spans
    .map((span) => (span === spans.at(-1) ? extendThroughToday(span, today) : span))
    .filter(({ startDay, endDay }) => startDay <= rangeLastDay && endDay > rangeStartDay)
    .map(({ quantity, dose, startDay, endDay }) => ({
      quantity,
      stageIndex: dose?.stageIndex ?? null,
      startDate: convertFromEpochDay(Math.max(startDay, rangeStartDay)),
      endDate: convertFromEpochDay(Math.min(endDay - 1, rangeLastDay)),
    }));
}

function mergeSpans(spans: readonly DoseSpan[]): DoseSpan[] {
  const mergedSpans: DoseSpan[] = [];
  for (const span of spans) {
    const previous = mergedSpans.at(-1);
    if (!previous || hasGapBetween(previous, span)) {
      mergedSpans.push({ ...span });
    } else if (isSameBand(previous, span)) {
      previous.endDay = span.endDay;
      previous.gapStartDay = span.gapStartDay;
    } else {
      previous.endDay = span.startDay;
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}

/** The latest band includes today while the next dose, due today or yesterday, can be on time. */
function extendThroughToday(span: DoseSpan, today: LocalDate): DoseSpan {
  const currentDay = convertToEpochDay(today);
  const isNextDoseDue = span.endDay === currentDay || span.endDay === currentDay - 1;
  return isNextDoseDue ? { ...span, endDay: Math.min(currentDay + 1, span.gapStartDay) } : span;
}

function hasGapBetween(previous: DoseSpan, next: DoseSpan): boolean {
  return next.startDay > Math.min(previous.gapStartDay, previous.endDay + MAX_DOSE_DELAY_DAYS);
}

/** An unlinked log of the same amount, such as a late dose, continues the stage before it. */
function isSameBand(previous: DoseSpan, next: DoseSpan): boolean {
  const isSameStage = !next.dose || next.dose.stageId === previous.dose?.stageId;
  const { amount, unit } = previous.quantity;
  return isSameStage && convertAmount(next.quantity, unit) === amount;
}
