import { describe, expect, it } from 'vitest';
import { parseDecimal } from '..';

describe('parseDecimal', () => {
  describe.each(['en-US', 'de', 'fr-FR'])('in %s', (locale) => {
    it.each(['.5', '0,5', ' 0.50 '])('parses "%s" as 0.5', (text) => {
      expect(parseDecimal(text, locale)).toBe(0.5);
    });
  });

  it.each([
    ['0,125', 'en-US', 0.125],
    ['1.125', 'en-US', 1.125],
    ['1,125', 'de', 1.125],
  ])('parses "%s" in %s as %d', (text, locale, expected) => {
    expect(parseDecimal(text, locale)).toBe(expected);
  });

  it.each([
    ['1,000', 'en-US'],
    ['1.000', 'de'],
  ])('rejects "%s" in %s, which could be one or a thousand', (text, locale) => {
    expect(parseDecimal(text, locale)).toBeNull();
  });

  it.each(['1,2,3', '1e3', '5mg', '-1', '', '.'])('rejects "%s"', (text) => {
    expect(parseDecimal(text, 'en-US')).toBeNull();
  });
});
