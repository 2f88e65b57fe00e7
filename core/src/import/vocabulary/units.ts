import type { DoseUnit, WeightUnit } from '../../units';
import { createSynonymLookup } from './synonymLookup';

export const findDoseUnit = createSynonymLookup<DoseUnit>({
  mg: 'mg, mgs, milligram, milligrams, miligramos, miligramas, Milligramm, milligrammes, milligrammi',
  mcg: `mcg, µg, ug, microgram, micrograms, microgramos, microgramas, Mikrogramm, microgrammes,
    microgrammi`,
  IU: 'IU, UI, IE',
  mL: 'mL, cc, milliliter, milliliters, millilitre, millilitres, mililitros, millilitri',
  units: 'units, unit, u, unidad, unidades, unidade, Einheit, Einheiten, unité, unités, unità',
});

export const findWeightUnit = createSynonymLookup<WeightUnit>({
  kg: 'kg, kgs, kilo, kilos, kilogram, kilograms, kilogramos, quilos, Kilogramm, kilogrammes, chili',
  lb: 'lb, lbs, pound, pounds, libras, livres, libbre',
});
