import { describe, expect, it, vi } from 'vitest';
import { memoize } from '..';

describe('memoize', () => {
  it.each([null, 0, ''])('computes the result %j once', (result) => {
    const compute = vi.fn(() => result);
    const computeOnce = memoize(compute);

    computeOnce('text');
    computeOnce('text');

    expect(compute).toHaveBeenCalledOnce();
  });

  it('keeps one result per argument', () => {
    expect(['a', 'b', 'a'].map(memoize((text) => text.toUpperCase()))).toEqual(['A', 'B', 'A']);
  });

  it('shares a result between arguments with the same key', () => {
    const copyRecord = memoize(
      (record) => ({ ...record }),
      (record) => record.id,
    );

    expect(copyRecord({ id: 'a' })).toBe(copyRecord({ id: 'a' }));
  });
});
