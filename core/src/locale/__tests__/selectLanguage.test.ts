import { describe, expect, it } from 'vitest';
import { selectLanguage } from '../selectLanguage';

describe('selectLanguage', () => {
  it.each([
    [['de-AT'], 'de'],
    [['pt'], 'pt-BR'],
    [['ES-419'], 'es'],
    [['ja', 'fr-CA', 'en'], 'fr'],
    [['frr'], 'en'],
    [[], 'en'],
  ])('maps %j to %s', (tags, expected) => {
    expect(selectLanguage(tags)).toBe(expected);
  });
});
