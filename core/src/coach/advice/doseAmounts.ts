import type { CoachRecord } from '../../api';
import {
  convertAmount,
  DOSE_UNITS,
  getEffectiveQuantity,
  type DoseUnit,
  type Quantity,
} from '../../units';
import { ADVICE_LEXICONS } from './lexicons';
import { joinAlternatives, joinWordAlternatives } from './textPatterns';

const UNIT_SPELLINGS: Record<DoseUnit, string> = {
  mg: 'mgs?|mill?igram\\w*',
  mcg: 'mcgs?|ug|mi[ck]rogram\\w*',
  IU: 'ius?|ui|ie|i\\. ?[ue]|u\\. ?i|international\\w* (?:units?|einheit\\w*)|uni\\w+ interna\\w+',
  mL: 'mls?|cc|mill?ilit\\w+',
  units: '(?:u|units?|unidad(?:es?)?|einheit(?:en)?|unites?|unita)(?! interna)',
};
const ANY_UNIT = joinAlternatives(Object.values(UNIT_SPELLINGS));

const NUMBER = '[1-9]\\d{0,2} \\d00\\b|\\d{1,9}(?:[.,]\\d{1,9}){0,2}|\\B\\.\\d+';
const RANGE_WORD = joinAlternatives(ADVICE_LEXICONS.map((lexicon) => lexicon.rangeWords));
// An integer before a range word is ignored, because it is usually a date: "on May 7 to 1 mg".
const RANGE_START = `(${NUMBER})-|(\\d+[.,]\\d+) ${RANGE_WORD} `;

const AMOUNT_PATTERNS = DOSE_UNITS.map((unit) => ({
  unit,
  // The lookahead excludes laboratory values such as "95 mg/dL".
  pattern: new RegExp(
    `(?:${RANGE_START})?(${NUMBER})[ -]?(?:${UNIT_SPELLINGS[unit]})\\b(?!/d?l)`,
    'g',
  ),
}));

const NUMBER_WORD = joinWordAlternatives(ADVICE_LEXICONS.map((lexicon) => lexicon.numberWords));

/** Fractions, numbers in words and pen clicks. No record holds an amount in these forms. */
const NONSTANDARD_AMOUNT_PATTERN = new RegExp(
  joinAlternatives([
    `(?:\\b\\d/\\d|${NUMBER_WORD})[ -]?${ANY_UNIT}\\b`,
    `(?:\\d|${NUMBER_WORD}) (?:[ck]licks?|clics?|cliques?|scatti)\\b`,
  ]),
);

const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[., ]\d{3}$/;

interface AmountMention {
  numberText: string;
  unit: DoseUnit;
}

export function containsAmount(normalizedText: string): boolean {
  return listAmountMentions(normalizedText).length > 0;
}

/** Amounts in mg and mcg are compared after conversion. */
export function containsUnrecordedAmount(
  normalizedText: string,
  records: readonly CoachRecord[],
): boolean {
  const quantities = records.flatMap(listQuantities);
  return (
    NONSTANDARD_AMOUNT_PATTERN.test(normalizedText) ||
    listAmountMentions(normalizedText).some((mention) => !isRecorded(mention, quantities))
  );
}

function listAmountMentions(normalizedText: string): AmountMention[] {
  return AMOUNT_PATTERNS.flatMap(({ unit, pattern }) =>
    [...normalizedText.matchAll(pattern)]
      .flatMap((match) => match.slice(1).filter(Boolean))
      .map((numberText) => ({ numberText, unit })),
  );
}

function listQuantities(record: CoachRecord): Quantity[] {
  return record.kind === 'dose' ? [record, getEffectiveQuantity(record)] : [];
}

function isRecorded({ numberText, unit }: AmountMention, quantities: readonly Quantity[]): boolean {
  return listPossibleValues(numberText).some((value) =>
    quantities.some((quantity) => convertAmount(quantity, unit) === value),
  );
}

/** "1,125" is 1125 or 1.125, depending on the language. "1,000" is always read as 1000. */
function listPossibleValues(numberText: string): number[] {
  const decimalValue = Number(numberText.replace(',', '.'));
  if (!GROUPED_THOUSANDS_PATTERN.test(numberText)) return [decimalValue];
  const groupedValue = Number(numberText.replace(/\D/, ''));
  return numberText.endsWith('0') ? [groupedValue] : [groupedValue, decimalValue];
}
