import { describe, expect, it } from 'vitest';
import { estimateTextHeight, LINE_HEIGHT } from '../document/metrics';

describe('estimateTextHeight', () => {
  it.each([
    ['', 0],
    ['Taken', 1],
    ['Upper middle abdomen', 2],
    ['W'.repeat(20), 3],
  ])('gives "%s" %i lines at 60 points', (text, lineCount) => {
    expect(estimateTextHeight(text, 60)).toBe(lineCount * LINE_HEIGHT);
  });
});
