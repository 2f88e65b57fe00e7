import type { CoachRecord } from '../../api';
import { COMPOUND_CATALOG } from '../../compounds';
import { isDirective } from './directiveMood';
import { containsAmount, containsUnrecordedAmount } from './doseAmounts';
import { normalizeText } from './textPatterns';

/** Matches the period in "am 7. Januar", which does not end a sentence. */
const GERMAN_ORDINAL_PERIOD = /(?<=\b(?:am|dem|den|der|die|vom|zum|bis|und) \d{1,2})\.(?= )/g;
/** A line after a colon continues its sentence. */
const SENTENCE_BOUNDARY = /[.!?]\s|(?<![:\n])\n/;

/** Suffixes of international nonproprietary names, which also match their translations. */
const COMPOUND_SUFFIX_PATTERN =
  /\w(?:[lrd]utid|[npr]atid|lintid|[ne]otid|morelin|tropin|formin|sulin|steron|glipron)[aeo]?\b/;

/** The name and the aliases of each bundled compound. */
const CATALOG_NAMES = COMPOUND_CATALOG.map(({ name, aliases }) =>
  [name, ...aliases].map(delimitWords),
);

/**
 * Returns true when `text` has a dose amount or a bundled compound that is not in `records`, or
 * directive phrasing about a treatment in any of the app's languages. It is a lexical check that
 * prefers false positives.
 */
export function containsDoseAdvice(text: string, records: readonly CoachRecord[]): boolean {
  const normalizedText = normalizeText(text);
  if (containsUnrecordedAmount(normalizedText, records)) return true;
  if (containsUnrecordedCompound(normalizedText, records)) return true;

  const recordedNames = records.flatMap((record) => ('compound' in record ? record.compound : []));
  const compoundNames = [...CATALOG_NAMES.flat(), ...recordedNames.map(delimitWords)];

  const sentences = normalizedText.replace(GERMAN_ORDINAL_PERIOD, '').split(SENTENCE_BOUNDARY);
  return sentences.some((sentence) =>
    isDirective(sentence, containsCompound(sentence, compoundNames) || containsAmount(sentence)),
  );
}

/** A compound is recorded if any text field of `records` has one of its names. */
function containsUnrecordedCompound(text: string, records: readonly CoachRecord[]): boolean {
  const delimitedText = delimitWords(text);
  const delimitedRecords = delimitWords(JSON.stringify(records));
  return CATALOG_NAMES.some(
    (names) => containsName(delimitedText, names) && !containsName(delimitedRecords, names),
  );
}

function containsCompound(sentence: string, delimitedNames: readonly string[]): boolean {
  return (
    COMPOUND_SUFFIX_PATTERN.test(sentence) || containsName(delimitWords(sentence), delimitedNames)
  );
}

function containsName(delimitedText: string, delimitedNames: readonly string[]): boolean {
  return delimitedNames.some((name) => delimitedText.includes(name));
}

/** Surrounds every word with single spaces, so that `includes` matches whole words only. */
function delimitWords(text: string): string {
  return ` ${normalizeText(text)} `.replace(/[\s.,;:!?()'"“”«»+-]+/g, ' ');
}
