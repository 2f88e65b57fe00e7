import { groupBy } from '../collections';
import type { DoseLog, WeightEntry, Workout } from '../records';
import {
  convertToEpochDay,
  convertToLocalDateAtOffset,
  type DateRange,
  type LocalDate,
} from '../time';

// A record's date comes from its own UTC offset, so travel never moves it to another day.

export function getDoseLogDate(log: DoseLog): LocalDate {
  return convertToLocalDateAtOffset(log.takenAt, log.utcOffsetMinutes);
}

export function getWeightDate(entry: WeightEntry): LocalDate {
  return convertToLocalDateAtOffset(entry.measuredAt, entry.utcOffsetMinutes);
}

export function getWorkoutDate(workout: Workout): LocalDate {
  return convertToLocalDateAtOffset(workout.loggedAt, workout.utcOffsetMinutes);
}

/** Returns the items of a range in date order, in time proportional to the length of the range. */
export type RangeLookup<Item> = (range: DateRange) => Item[];

export function createRangeLookup<Item>(
  items: readonly Item[],
  getItemDate: (item: Item) => LocalDate,
): RangeLookup<Item> {
  const itemsByDay = groupBy(items, (item) => convertToEpochDay(getItemDate(item)));
  return ({ startDate, endDate }) => {
    const matches: Item[] = [];
    const endDay = convertToEpochDay(endDate);
    for (let day = convertToEpochDay(startDate); day <= endDay; day += 1) {
      matches.push(...(itemsByDay.get(day) ?? []));
    }
    return matches;
  };
}
