import { groupBy } from '../../collections';

/** Two records match when their keys are equal and not null, and `isMatch` accepts them. */
interface MatchRule<Item> {
  getKey: (item: Item) => string | number | null;
  isMatch?: (imported: Item, existing: Item) => boolean;
}

interface Matcher<Item> {
  /** The imported items that have a match. */
  matchedItems: ReadonlySet<Item>;
  listUnmatchedItems: () => Item[];
  applyRule: (rule: MatchRule<Item>) => void;
}

/** Pairs items one to one, so that one existing morning dose cannot also hide the evening dose. */
export function createMatcher<Item>(
  importedItems: readonly Item[],
  existingItems: readonly Item[],
): Matcher<Item> {
  const matchedItems = new Set<Item>();
  const availableItems = new Set(existingItems);
  const listUnmatchedItems = (): Item[] => importedItems.filter((item) => !matchedItems.has(item));

  function applyRule({ getKey, isMatch = () => true }: MatchRule<Item>): void {
    const unmatchedItems = listUnmatchedItems();
    if (unmatchedItems.length === 0 || availableItems.size === 0) return;
    const candidatesByKey = groupBy([...availableItems], getKey);
    candidatesByKey.delete(null);
    for (const item of unmatchedItems) {
      const match = candidatesByKey
        .get(getKey(item))
        ?.find((candidate) => availableItems.has(candidate) && isMatch(item, candidate));
      if (match === undefined) continue;
      matchedItems.add(item);
      availableItems.delete(match);
    }
  }
  return { matchedItems, listUnmatchedItems, applyRule };
}
