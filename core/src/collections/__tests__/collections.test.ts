import { describe, expect, it } from 'vitest';
import { groupBy, sortBy, splitIntoChunks } from '..';

describe('collections', () => {
  it('keeps input order within a group', () => {
    expect(groupBy([3, 2, 1, 4], (value) => value % 2).get(1)).toEqual([3, 1]);
  });

  it('sorts a frozen array numerically', () => {
    expect(sortBy(Object.freeze([10, 9, 100]), (value) => value)).toEqual([9, 10, 100]);
  });

  it('puts the remainder in the last chunk', () => {
    expect(splitIntoChunks([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
  });
});
