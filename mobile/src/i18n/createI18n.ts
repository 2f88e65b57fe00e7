// Hermes has no Intl.PluralRules, and without it i18next selects wrong plural forms.
import 'intl-pluralrules';
import type { Language } from '@halflight/core/records';
import { createInstance, type i18n } from 'i18next';
import { CATALOGS } from './catalogs';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: CATALOGS,
    initAsync: false,
    // React Native renders strings as text. Code that builds HTML escapes its own output.
    interpolation: { escapeValue: false },
  });
  return instance;
}
