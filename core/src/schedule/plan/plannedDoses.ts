import type { ScheduleRevision } from '../../records';
import {
  convertFromEpochDay,
  convertToEpochDay,
  convertToInstant,
  joinDateTime,
  type Instant,
  type LocalDate,
  type TimeOfDay,
} from '../../time';
import {
  findSchedule,
  getFirstSlot,
  getSlot,
  getSlotDay,
  type CompoundSchedule,
} from './compoundSchedule';
import { isActiveAt } from './protocolStatus';
import { formatScheduledDoseId, parseScheduledDoseId } from './scheduledDoseId';
import { iterateDoseDays, type DoseDay } from './stagePeriods';

/** A dose as the revisions define it, independent of logs, skips and the time zone. */
export interface PlannedDose extends DoseDay {
  id: string;
  slot: number;
  date: LocalDate;
  time: TimeOfDay;
  timeOfDayIndex: number;
  revision: ScheduleRevision;
  /** False when the protocol is paused or ended at the dose's time. */
  isActive: boolean;
}

/** Yields the doses from `startDay` through `endDay` in slot order, inactive ones included. */
export function* iteratePlannedDoses(
  schedule: CompoundSchedule,
  startDay: number,
  endDay = Infinity,
): Generator<PlannedDose, undefined> {
  const protocolCompoundId = schedule.protocolCompound.id;

  for (const { revision, startSlot, endSlot } of schedule.segments) {
    const firstDay = Math.max(startDay, getSlotDay(startSlot));
    const lastDay = Math.min(endDay, getSlotDay(endSlot - 1));
    if (firstDay > lastDay) continue;

    for (const { day, period } of iterateDoseDays(revision, firstDay)) {
      if (day > lastDay) break;
      const date = convertFromEpochDay(day);
      for (const [timeOfDayIndex, time] of period.stage.timesOfDay.entries()) {
        const slot = getSlot(day, timeOfDayIndex);
        if (slot < startSlot || slot >= endSlot) continue;
        const id = formatScheduledDoseId({ protocolCompoundId, date, timeOfDayIndex });
        const isActive = isActiveAt(schedule, joinDateTime(date, time));
        yield { id, slot, day, date, time, timeOfDayIndex, period, revision, isActive };
      }
    }
  }
}

/** An ongoing schedule has no last dose, so `isMatch` must hold for some dose of it. */
export function findNextPlannedDose(
  schedule: CompoundSchedule,
  fromSlot: number,
  isMatch: (dose: PlannedDose) => boolean = () => true,
): PlannedDose | null {
  for (const dose of iteratePlannedDoses(schedule, getSlotDay(fromSlot))) {
    if (dose.slot >= fromSlot && isMatch(dose)) return dose;
  }
  return null;
}

/** Returns the last match through `endDay`, searching backward in windows that double in size. */
export function findLastPlannedDose(
  schedule: CompoundSchedule,
  endDay: number,
  isMatch: (dose: PlannedDose) => boolean,
): PlannedDose | null {
  const firstDay = getSlotDay(getFirstSlot(schedule));
  let windowEndDay = endDay;
  for (let dayCount = 2; windowEndDay >= firstDay; dayCount *= 2) {
    const doses = [...iteratePlannedDoses(schedule, windowEndDay - dayCount + 1, windowEndDay)];
    const match = doses.findLast(isMatch);
    if (match) return match;
    windowEndDay -= dayCount;
  }
  return null;
}

export function findPlannedDose(
  schedules: readonly CompoundSchedule[],
  doseId: string,
): PlannedDose | null {
  const key = parseScheduledDoseId(doseId);
  const schedule = key && findSchedule(schedules, key.protocolCompoundId);
  if (!schedule) return null;
  const day = convertToEpochDay(key.date);
  return [...iteratePlannedDoses(schedule, day, day)].find(({ id }) => id === doseId) ?? null;
}

export function getDueAt(dose: { date: LocalDate; time: TimeOfDay }, timeZone: string): Instant {
  return convertToInstant(joinDateTime(dose.date, dose.time), timeZone);
}
