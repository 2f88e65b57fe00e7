/** Returns a number from 0 up to, but excluding, 1. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator. `seed` must be a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Both bounds are inclusive. */
export function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

export function pickItem<Item>(random: Random, items: readonly [Item, ...Item[]]): Item {
  return items[pickInteger(random, 0, items.length - 1)] ?? items[0];
}

export function createSeededUuid(random: Random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    pickInteger(random, 0, 15).toString(16),
  );
}
