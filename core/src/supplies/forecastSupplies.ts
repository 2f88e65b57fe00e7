import {
  buildSchedules,
  generateScheduledDoses,
  MISSED_AFTER_MS,
  selectCompoundRecords,
  type ScheduledDose,
  type ScheduleRecords,
} from '../schedule';
import {
  addDays,
  addMonths,
  convertToLocalDate,
  getEarlierDate,
  getLaterDate,
  getToday,
  type Clock,
} from '../time';
import { createSupplyQueue, drawDose, findCoveringEntry, findSupplyMismatch } from './selectSupply';
import type { Inventory, SupplyForecast } from './types';

export const FORECAST_MONTHS = 12;
const WINDOW_DAYS = 42;

/** Draws the compound's upcoming doses from its supplies, in order, until one is not covered. */
export function forecastSupplies(
  { compoundId, states }: Pick<Inventory, 'compoundId' | 'states'>,
  records: ScheduleRecords,
  clock: Clock,
): SupplyForecast {
  const today = getToday(clock);
  let queue = createSupplyQueue(states, clock.timeZone);
  let doseCount = 0;

  for (const scheduledDose of iterateUpcomingDoses(
    selectCompoundRecords(records, compoundId),
    clock,
  )) {
    const { amount, unit, equivalentMg, hasConflict } = scheduledDose;
    if (hasConflict) return { kind: 'conflict' };
    // A dose from yesterday that is still due can be taken today at the earliest.
    const dose = { amount, unit, equivalentMg, date: getLaterDate(scheduledDose.date, today) };

    const entry = findCoveringEntry(queue, dose);
    if (!entry) {
      const otherUnitEntry = queue.find((other) => findSupplyMismatch(other, dose) === 'otherUnit');
      return otherUnitEntry
        ? { kind: 'unitMismatch', doseUnit: unit, supplyUnit: otherUnitEntry.supply.unit }
        : { kind: 'runsOut', doseCount, runOutDate: dose.date };
    }
    queue = drawDose(queue, entry, dose);
    doseCount += 1;
  }
  return doseCount === 0 ? { kind: 'unscheduled' } : { kind: 'covered', doseCount };
}

/** Generates one window at a time, because most supplies run out long before the forecast ends. */
function* iterateUpcomingDoses(records: ScheduleRecords, clock: Clock): Generator<ScheduledDose> {
  if (!buildSchedules(records).some(({ status }) => status === 'active')) return;
  const lastDate = addMonths(getToday(clock), FORECAST_MONTHS);
  let startDate = convertToLocalDate(clock.now - MISSED_AFTER_MS, clock.timeZone);

  while (startDate <= lastDate) {
    const endDate = getEarlierDate(addDays(startDate, WINDOW_DAYS - 1), lastDate);
    const doses = generateScheduledDoses(records, { startDate, endDate }, clock);
    yield* doses.filter(({ status }) => status === 'upcoming');
    startDate = addDays(endDate, 1);
  }
}
