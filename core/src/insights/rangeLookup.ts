import { groupBy } from '../collections';
import { convertToEpochDay, type DateRange, type LocalDate } from '../time';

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
