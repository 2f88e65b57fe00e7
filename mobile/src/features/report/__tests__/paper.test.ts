import { describe, expect, it } from 'vitest';
import { getDefaultPaperSize } from '../paper';

describe('getDefaultPaperSize', () => {
  it.each([
    ['en-US', 'letter'],
    ['fr-CA', 'letter'],
    ['es-MX', 'letter'],
    ['en-GB', 'a4'],
    ['ca-ES', 'a4'],
    ['en', 'a4'],
  ])('for %s is %s', (locale, paperSize) => {
    expect(getDefaultPaperSize(locale)).toBe(paperSize);
  });
});
