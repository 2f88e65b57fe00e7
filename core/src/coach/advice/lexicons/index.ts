import type { Language } from '../../../records';
import { GERMAN_LEXICON } from './de';
import { ENGLISH_LEXICON } from './en';
import { SPANISH_LEXICON } from './es';
import { FRENCH_LEXICON } from './fr';
import { ITALIAN_LEXICON } from './it';
import { PORTUGUESE_LEXICON } from './ptBR';
import type { AdviceLexicon } from './types';

const LEXICONS_BY_LANGUAGE: Record<Language, AdviceLexicon> = {
  en: ENGLISH_LEXICON,
  es: SPANISH_LEXICON,
  'pt-BR': PORTUGUESE_LEXICON,
  de: GERMAN_LEXICON,
  fr: FRENCH_LEXICON,
  it: ITALIAN_LEXICON,
};

export const ADVICE_LEXICONS = Object.values(LEXICONS_BY_LANGUAGE);
