import { LANGUAGES, type Language } from '../records';

/** Returns the app's language for the first supported one of the BCP 47 `tags`, or English. */
export function selectLanguage(tags: readonly string[]): Language {
  const supportedLanguages = tags.flatMap((tag) =>
    LANGUAGES.filter((language) => getLanguageCode(language) === getLanguageCode(tag)),
  );
  return supportedLanguages[0] ?? 'en';
}

/** Returns the primary subtag: "pt" for "pt-BR". */
export function getLanguageCode(tag: string): string {
  return tag.replace(/-.*/, '').toLowerCase();
}
