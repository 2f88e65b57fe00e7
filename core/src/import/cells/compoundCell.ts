import { COMPOUND_CATALOG, normalizeCompoundName, type CatalogEntry } from '../../compounds';
import { nameSchema } from '../../records';
import { findDoseUnit } from '../vocabulary/units';

export interface CompoundCell {
  /** Null when `name` is not in the catalog. */
  compoundId: string | null;
  /** The catalog's name for a bundled compound. Empty when the cell names no compound. */
  name: string;
  /** The amount that shares the cell, or empty. */
  amountText: string;
}

/** An index, because a column can hold thousands of distinct texts. */
const catalogEntriesByName = new Map(
  COMPOUND_CATALOG.flatMap((entry) =>
    [entry.name, ...entry.aliases].map((name) => [normalizeCompoundName(name), entry] as const),
  ),
);

/** A number that starts a word, and the word after it. */
const NUMBER_AND_WORD_PATTERN = /(?:^|[ (])([.,]?\d[\d.,]* ?([a-zà-ÿμ.]+))\)?/gi;
const NAME_AND_NUMBER_PATTERN = /^(.+) ([\d.,]+)$/;
/** What "2 x 5 mg", "2.5 - 5 mg" and "10 mg/mL" leave in the name once the amount is removed. */
const ARITHMETIC_PATTERN = /\d ?(?:[x×*/–-]|to)$|(?:^| )(?:[x×*] ?\d|\/ ?[\d.,]* ?(?:ml|kg)\b)/i;

/**
 * Parses "Ozempic", "Zepbound® 2.5 mg" or "500mcg BPC-157". Returns null for a cell with several
 * amounts, a range, a multiplier or a concentration, and for a name that is too long.
 */
export function parseCompoundCell(cellText: string): CompoundCell | null {
  const text = cellText.replace(/[®™]/g, ' ').normalize('NFKC').replace(/\s+/g, ' ').trim();
  const [amount, ...otherAmounts] = [...text.matchAll(NUMBER_AND_WORD_PATTERN)].filter(
    ([, , word = '']) => findDoseUnit(word) !== null,
  );
  const remainder = amount ? text.replace(amount[0], ' ').trim() : text;
  // In "TB 500 mg", the number belongs to the name.
  const isNumberInName = findCatalogCompound(text.replace(/ ?[a-zμ]+$/i, '')) !== null;
  if (otherAmounts.length > 0 || (amount && isNumberInName)) return null;

  const name = remainder.replace(/^[ ,:–—-]+|[ ,:–—-]+$/g, '').replace(/ +/g, ' ');
  const amountText = amount?.[1] ?? '';
  const compound = findCatalogCompound(name);
  if (compound) return { compoundId: compound.id, name: compound.name, amountText };
  if (ARITHMETIC_PATTERN.test(remainder)) return null;

  // A number after a catalog name is an amount without a unit. After any other name it is part of
  // the name, as in "Melanotan 2".
  const [, prefix = '', numberText = ''] = NAME_AND_NUMBER_PATTERN.exec(name) ?? [];
  const prefixCompound = findCatalogCompound(prefix);
  if (prefixCompound) {
    if (amount) return null;
    return { compoundId: prefixCompound.id, name: prefixCompound.name, amountText: numberText };
  }
  const isValidName = name === '' || nameSchema.safeParse(name).success;
  return isValidName ? { compoundId: null, name, amountText } : null;
}

/** Takes all of `text` as the name. Returns null when it is not a valid one. */
export function parseCompoundName(text: string): CompoundCell | null {
  const name = nameSchema.safeParse(text).data;
  if (name === undefined) return null;
  const compound = findCatalogCompound(name);
  return { compoundId: compound?.id ?? null, name: compound?.name ?? name, amountText: '' };
}

/** Also matches "Ozempic (semaglutide)" and translated names such as "Semaglutida". */
export function findCatalogCompound(name: string): CatalogEntry | null {
  if (name === '') return null;
  const compound = catalogEntriesByName.get(normalizeCompoundName(name).replace(/tida?$/, 'tide'));
  if (compound) return compound;

  const [, outerName = '', innerName = ''] = /^(.+?) ?\((.+)\)$/.exec(name) ?? [];
  const outerCompound = findCatalogCompound(outerName);
  return outerCompound === findCatalogCompound(innerName) ? outerCompound : null;
}
