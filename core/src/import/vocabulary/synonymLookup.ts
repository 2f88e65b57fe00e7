import { splitWords } from '../cells/text';

/**
 * Returns a function that finds the key of a phrase, ignoring everything that splitWords removes.
 * Each value of `synonymsByKey` is a comma-separated list.
 */
export function createSynonymLookup<Key extends string>(
  synonymsByKey: Partial<Record<Key, string>>,
): (phrase: string) => Key | null {
  const keysByPhrase = new Map<string, Key>();
  for (const key in synonymsByKey) {
    for (const synonym of synonymsByKey[key]?.split(',') ?? []) {
      keysByPhrase.set(splitWords(synonym).join(''), key);
    }
  }
  return (phrase) => keysByPhrase.get(splitWords(phrase).join('')) ?? null;
}
