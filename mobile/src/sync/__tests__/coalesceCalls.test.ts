import { describe, expect, it, vi } from 'vitest';
import { coalesceCalls } from '../coalesceCalls';

describe('coalesceCalls', () => {
  it('shares one run between calls that precede its start', async () => {
    const task = vi.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second');
    const runTask = coalesceCalls(task);

    expect(await Promise.all([runTask(), runTask()])).toEqual(['first', 'first']);
  });

  it('runs again after a run rejects', async () => {
    const task = vi.fn().mockRejectedValueOnce(new Error('first')).mockResolvedValueOnce('second');
    const runTask = coalesceCalls(task);

    await expect(runTask()).rejects.toThrow('first');
    expect(await runTask()).toBe('second');
  });
});
