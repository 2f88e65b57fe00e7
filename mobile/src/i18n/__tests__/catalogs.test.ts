import { LANGUAGES } from '@halflight/core/records';
import { describe, expect, it } from 'vitest';
import appConfig from '../../../app.json';
import { CATALOGS } from '../catalogs';
import { createI18n } from '../createI18n';

function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalog) {
  return Object.fromEntries(
    listMessages(catalog).map(([key, message]) => [key, new Set(message.match(/{{.*?}}/g))]),
  );
}

describe.each(LANGUAGES)('the %s catalog', (language) => {
  it('has exactly the keys and placeholders of the English one', () => {
    expect(getPlaceholdersByKey(CATALOGS[language])).toEqual(getPlaceholdersByKey(CATALOGS.en));
  });

  it.each([
    ['no empty message', /^$/],
    ['no exclamation mark', /!/],
  ])('has %s', (_, pattern) => {
    const messages = listMessages(CATALOGS[language]);

    expect(messages.filter(([, message]) => pattern.test(message))).toEqual([]);
  });

  it('has an iOS permission string', () => {
    expect(appConfig.expo.locales[language].ios.NSFaceIDUsageDescription).toContain('Face ID');
  });
});

describe('plurals', () => {
  it.each([
    ['en', 0, '0 days'],
    ['fr', 0, '0 jour'],
    ['pt-BR', 0, '0 dia'],
    ['de', 1, '1 Tag'],
    ['es', 2, '2 días'],
    ['it', 2, '2 giorni'],
  ])('in %s, formats %i as "%s"', (language, count, expected) => {
    const text = createI18n(language).t('duration.days', { count, value: count });

    expect(text.replace(/\s/, ' ')).toBe(expected);
  });
});
