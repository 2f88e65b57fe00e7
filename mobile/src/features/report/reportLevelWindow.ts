import type { LevelWindow } from '@halflight/core/levels';
import { getDoseLogDate, type DoseLog } from '@halflight/core/records';
import { convertToInstant, joinDateTime, type Clock, type DateRange } from '@halflight/core/time';

/** More peaks than this merge into a solid block at the width of a page. */
const MAX_CHARTED_DOSE_COUNT = 110;
/** About one sample per point of chart width. */
const SAMPLE_COUNT = 400;

/**
 * Returns a window over `range` that has no future part. It starts later than `range` when
 * `sortedLogs` has more than MAX_CHARTED_DOSE_COUNT items.
 */
export function getReportLevelWindow(
  range: DateRange,
  sortedLogs: readonly DoseLog[],
  { now, timeZone }: Clock,
): LevelWindow {
  const firstLog =
    sortedLogs.length > MAX_CHARTED_DOSE_COUNT ? sortedLogs.at(-MAX_CHARTED_DOSE_COUNT) : null;
  const startDate = firstLog ? getDoseLogDate(firstLog) : range.startDate;
  const startAt = convertToInstant(joinDateTime(startDate, '00:00'), timeZone);
  const rangeEndAt = convertToInstant(joinDateTime(range.endDate, '23:59'), timeZone);
  const endAt = Math.min(now, rangeEndAt);
  const stepMs = Math.ceil((rangeEndAt - startAt) / SAMPLE_COUNT);
  return { startDate, endDate: range.endDate, startAt, now: endAt, endAt, stepMs };
}
