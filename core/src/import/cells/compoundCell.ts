import {
  COMPOUND_CATALOG,
  createSearchKey,
  normalizeCompoundName,
  type CatalogEntry,
} from '../../compounds';
import { nameSchema } from '../../records';
import { findDoseUnit } from '../vocabulary/units';
import { foldText } from './text';

export interface CompoundCell {
  /** Null when `name` is not in the catalog. */
  compoundId: string | null;
  /** The catalog's name for a bundled compound. Empty when the cell names no compound. */
  name: string;
  /** The name as the file spells it. */
  sourceName: string;
  /** The amount that shares the cell, or empty. */
  amountText: string;
}

/** An index, because a column can hold thousands of distinct texts. */
const catalogEntriesByName = new Map(
  COMPOUND_CATALOG.flatMap((entry) =>
    [entry.name, ...entry.aliases].map((name) => [normalizeCompoundName(name), entry] as const),
  ),
);

const catalogEntriesBySearchKey = new Map(
  [...catalogEntriesByName].map(([name, entry]) => [createSearchKey(name), entry]),
);

/** A number that starts a word, and the word after it. */
const NUMBER_AND_WORD_PATTERN = /(?:^|[ (])([.,]?\d[\d.,]* ?([a-zà-ÿμ.]+))\)?/gi;
const NAME_AND_NUMBER_PATTERN = /^(.+) ([\d.,]+)$/;
/** What "2 x 5 mg", "2.5 - 5 mg" and "10 mg/mL" leave in the name once the amount is removed. */
const ARITHMETIC_PATTERN = /\d ?(?:[x×*/–-]|to)$|(?:^| )(?:[x×*] ?\d|\/ ?[\d.,]* ?(?:ml|kg)\b)/i;
/** A ditto mark or a question mark. */
const PLACEHOLDER_PATTERN = /^(?:["'“”„〃?]+|same|ditto|dito|idem)$/i;
/** Folded words that describe the product and leave the compound unchanged. */
const PRODUCT_WORD_PATTERN =
  /\(?\b(?:compounded|injection|vial|pen|kwikpen|flextouch|pluma|caneta|stylo|penna)\b\)?/g;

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
  if (compound) return createCompoundCell(name, compound, amountText);
  if (ARITHMETIC_PATTERN.test(remainder) || PLACEHOLDER_PATTERN.test(name)) return null;

  // A number after a catalog name is an amount without a unit. After any other name it is part of
  // the name, as in "Melanotan 2".
  const [, prefix = '', numberText = ''] = NAME_AND_NUMBER_PATTERN.exec(name) ?? [];
  const prefixCompound = findCatalogCompound(prefix);
  if (prefixCompound) return amount ? null : createCompoundCell(prefix, prefixCompound, numberText);
  const isValidName = name === '' || nameSchema.safeParse(name).success;
  return isValidName ? createCompoundCell(name, null, amountText) : null;
}

/** Takes all of `text` as the exact name. Returns null when it is not a valid one. */
export function parseCompoundName(text: string): CompoundCell | null {
  const name = nameSchema.safeParse(text).data;
  if (name === undefined) return null;
  return createCompoundCell(
    name,
    catalogEntriesByName.get(normalizeCompoundName(name)) ?? null,
    '',
  );
}

function createCompoundCell(
  sourceName: string,
  entry: CatalogEntry | null,
  amountText: string,
): CompoundCell {
  return { compoundId: entry?.id ?? null, name: entry?.name ?? sourceName, sourceName, amountText };
}

/** Also matches "Ozempic (semaglutide)", "Mounjaro KwikPen" and translations such as "Sémaglutide". */
export function findCatalogCompound(name: string): CatalogEntry | null {
  if (name === '') return null;
  const searchKey = createSearchKey(foldText(name).replace(PRODUCT_WORD_PATTERN, ''));
  const compound =
    catalogEntriesByName.get(normalizeCompoundName(name)) ??
    catalogEntriesBySearchKey.get(searchKey);
  if (compound) return compound;

  const [, outerName = '', innerName = ''] = /^(.+?) ?\((.+)\)$/.exec(name) ?? [];
  const outerCompound = findCatalogCompound(outerName);
  return outerCompound === findCatalogCompound(innerName) ? outerCompound : null;
}
