import { indexById, sortBy } from '../collections';
import type { Compound } from '../records';
import { COMPOUND_CATALOG } from './catalog';

const catalogEntriesById = indexById(COMPOUND_CATALOG);

const BUNDLED_COMPOUNDS = COMPOUND_CATALOG.map(({ aliases, ...entry }): Compound => ({
  ...entry,
  userDefined: false,
}));

/** Returns the catalog and the user's compounds by id. A stored record overrides a bundled one. */
export function mergeCompounds(storedCompounds: readonly Compound[]): Map<string, Compound> {
  return indexById([...BUNDLED_COMPOUNDS, ...storedCompounds]);
}

export function createUserCompound(id: string, name: string): Compound {
  return {
    id,
    name,
    externalId: null,
    halfLifeHours: null,
    halfLifeSource: null,
    userDefined: true,
  };
}

export function findBundledCompound(compoundId: string): Compound | null {
  return BUNDLED_COMPOUNDS.find((compound) => compound.id === compoundId) ?? null;
}

export function getCompoundAliases(compoundId: string): readonly string[] {
  return catalogEntriesById.get(compoundId)?.aliases ?? [];
}

/** Returns the compounds whose name or alias contains `query`, prefix matches first. */
export function searchCompounds(compounds: readonly Compound[], query: string): Compound[] {
  const normalizedQuery = createSearchKey(query);
  const matches = compounds.filter((compound) =>
    listSearchKeys(compound).some((name) => name.includes(normalizedQuery)),
  );
  return sortBy(matches, (compound) =>
    listSearchKeys(compound).some((name) => name.startsWith(normalizedQuery)) ? 0 : 1,
  );
}

/** Returns the compound whose name or alias equals `name` after normalization. */
export function findCompoundByName(compounds: readonly Compound[], name: string): Compound | null {
  const normalizedName = createSearchKey(name);
  return compounds.find((compound) => listSearchKeys(compound).includes(normalizedName)) ?? null;
}

/** Removes letter case, whitespace, hyphens and trademark signs. */
export function normalizeCompoundName(name: string): string {
  return name.toLowerCase().replace(/[\s®™-]/g, '');
}

/** Also removes accents and the endings that differ by language, as in "Sémaglutide" and "Semaglutid". */
export function createSearchKey(name: string): string {
  return normalizeCompoundName(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/(tid|in)[ae]$/, '$1');
}

function listSearchKeys(compound: Compound): string[] {
  return [compound.name, ...getCompoundAliases(compound.id)].map(createSearchKey);
}
