import { sortBy } from '../../collections';
import { MS_PER_DAY, type Instant } from '../../time';
import type { ScheduledDose } from '../types';

/** A log links automatically only to a dose that is due within this time of it. */
export const LINK_WINDOW_MS = MS_PER_DAY;

/** The most calendar days that 24 hours can span, which is 2 across a daylight saving change. */
export const LINK_WINDOW_DAYS = 2;

/** A late dose is likelier than an early one, and a wrong early link would cancel a reminder. */
const EARLY_DISTANCE_FACTOR = 2;

export function isWithinLinkWindow(dose: ScheduledDose, takenAt: Instant): boolean {
  return Math.abs(takenAt - dose.dueAt) <= LINK_WINDOW_MS;
}

/** Returns the nearest dose in the link window. Of simultaneous doses, one without a log wins. */
export function findNearestDose(
  doses: readonly ScheduledDose[],
  takenAt: Instant,
): ScheduledDose | null {
  const candidates = sortBy(
    doses.filter((dose) => isWithinLinkWindow(dose, takenAt)),
    ({ dueAt }) => (takenAt < dueAt ? (dueAt - takenAt) * EARLY_DISTANCE_FACTOR : takenAt - dueAt),
  );
  const [nearestDose] = candidates;
  if (!nearestDose) return null;
  return candidates.find(({ dueAt, log }) => dueAt === nearestDose.dueAt && !log) ?? nearestDose;
}
