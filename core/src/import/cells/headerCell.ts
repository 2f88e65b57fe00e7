import { findHeaderRole, type ColumnRole } from '../vocabulary/headers';
import { isSideEffectName } from '../vocabulary/sideEffects';
import { findDoseUnit, findWeightUnit } from '../vocabulary/units';
import { findCatalogCompound } from './compoundCell';

export interface HeaderCell {
  role: ColumnRole;
  /** The header without its unit. */
  name: string;
  /** Empty when the header names no unit. */
  unitText: string;
}

/** A comment marker or trademark sign, or a hint such as "(DD/MM/YYYY)", "(hh:mm)" or "(1-5)". */
const DECORATION_PATTERN = /^#(?=[a-z])|[®™]|\((?:[dmyjta]+[-/.][dmyjta/.-]+|hh:mm|24h|1[-–]5)\)/gi;
/** The last word of "Weight (kg)", "Dose in mg", "dose_mg" or "mg". */
const LAST_WORD_PATTERN = /^(?:(.*?)(?: in| en| em)?[ _,([]+)?([^ _,()[\]]+)[)\]]?$/i;

export function parseHeaderCell(cellText: string): HeaderCell {
  const text = cellText
    .replace(DECORATION_PATTERN, '')
    .normalize('NFKC')
    .replace(/([a-z])(Kg|Lbs?|Mg|Mcg)$/, '$1 $2')
    .replace(/\s+/g, ' ')
    .trim();
  const role = findNameRole(text);
  if (role !== null) return { role, name: text, unitText: '' };

  const [, name = '', unitText = ''] = LAST_WORD_PATTERN.exec(text) ?? [];
  const unitRole = findUnitRole(unitText);
  if (unitRole === null) return { role: 'ignored', name: text, unitText: '' };
  const isOnlyUnit = /^(value)?$/i.test(name);
  return { role: isOnlyUnit ? unitRole : (findNameRole(name) ?? 'ignored'), name, unitText };
}

/** Returns the role of a column whose values have the unit `unitText`. */
export function findUnitRole(unitText: string): 'amount' | 'weight' | null {
  if (findDoseUnit(unitText) !== null) return 'amount';
  // Decimal stones are recognized only to be rejected: "14.3" can also mean 14 st 3 lb.
  return findWeightUnit(unitText) !== null || /^(st|stones?)$/i.test(unitText) ? 'weight' : null;
}

function findNameRole(name: string): ColumnRole | null {
  if (isSideEffectName(name)) return 'symptom';
  return findHeaderRole(name) ?? (findCatalogCompound(name) ? 'compoundAmount' : null);
}
