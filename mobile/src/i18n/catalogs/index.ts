import type { Language } from '@halflight/core/records';
import type { Catalog } from './catalog';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ptBR } from './pt-BR';

export const CATALOGS: Record<Language, Catalog> = { en, es, 'pt-BR': ptBR, de, fr, it };
