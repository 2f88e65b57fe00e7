import type { CoachRecord } from '../../api';
import { COMPOUND_CATALOG } from '../../compounds';
import { containsAmount, containsUnrecordedAmount } from './doseAmounts';
import { ADVICE_LEXICONS } from './lexicons';
import type { AdviceLexicon } from './lexicons/types';
import { joinWordAlternatives, normalizeText } from './textPatterns';

/** A period after a digit may be a German ordinal, and a line after a colon continues it. */
const SENTENCE_BOUNDARY = /(?<!\d)\.\s|[!?]\s|(?<![:\n])\n/;
const CLAUSE_START = '(?:^|[.,;:] |[\\n("“„«¡¿•-]) ?';

/** Suffixes of international nonproprietary names, which also match their translations. */
const COMPOUND_SUFFIX_PATTERN =
  /\w(?:[lrd]utid|[npr]atid|lintid|[ne]otid|morelin|tropin|formin|sulin|steron|glipron)[aeo]?\b/;

const CATALOG_NAMES = COMPOUND_CATALOG.flatMap(({ name, aliases }) => [name, ...aliases]);

interface AdvicePatterns {
  exemption: RegExp;
  treatment: RegExp;
  dosingVerb: RegExp;
  modalWithVerb: RegExp;
  imperative: RegExp;
  endorsement: RegExp;
  conditional: RegExp;
}

const ADVICE_PATTERNS = ADVICE_LEXICONS.map(compileLexicon);

/**
 * Returns true when `text` has a dose amount that is not in `records`, or directive phrasing about
 * a treatment in any of the app's languages. It is a lexical check that prefers false positives.
 */
export function containsDoseAdvice(text: string, records: readonly CoachRecord[]): boolean {
  const normalizedText = normalizeText(text);
  if (containsUnrecordedAmount(normalizedText, records)) return true;

  const recordedNames = records.flatMap((record) => ('compound' in record ? record.compound : []));
  const compoundNames = [...new Set([...CATALOG_NAMES, ...recordedNames])].map(delimitWords);

  return normalizedText.split(SENTENCE_BOUNDARY).some((sentence) => {
    const hasCompoundOrAmount =
      containsCompound(sentence, compoundNames) || containsAmount(sentence);
    return ADVICE_PATTERNS.some((patterns) => isDirective(sentence, patterns, hasCompoundOrAmount));
  });
}

function isDirective(
  sentence: string,
  patterns: AdvicePatterns,
  hasCompoundOrAmount: boolean,
): boolean {
  const text = sentence.replace(patterns.exemption, '#');
  const hasTreatment = hasCompoundOrAmount || patterns.treatment.test(text);
  const hasDosingVerb = patterns.dosingVerb.test(text);
  return (
    patterns.modalWithVerb.test(text) ||
    (patterns.imperative.test(text) && hasTreatment) ||
    (patterns.endorsement.test(text) && (hasTreatment || hasDosingVerb)) ||
    (patterns.conditional.test(text) && hasTreatment && hasDosingVerb)
  );
}

function containsCompound(sentence: string, delimitedNames: readonly string[]): boolean {
  const delimitedSentence = delimitWords(sentence);
  return (
    COMPOUND_SUFFIX_PATTERN.test(sentence) ||
    delimitedNames.some((name) => delimitedSentence.includes(name))
  );
}

/** Surrounds every word with single spaces, so that `includes` matches whole words only. */
function delimitWords(text: string): string {
  return ` ${normalizeText(text)} `.replace(/[\s.,;:!?()'"“”«»+-]+/g, ' ');
}

function compileLexicon(lexicon: AdviceLexicon): AdvicePatterns {
  const dosingVerb = joinWordAlternatives(lexicon.dosingVerbs);
  const interveningWords = `(?:,?[ '-][\\w.]+(?:,\\d+)?){0,${lexicon.maxWordsBeforeVerb}}`;
  const imperative = joinWordAlternatives(lexicon.imperatives);
  return {
    exemption: new RegExp(joinWordAlternatives(lexicon.exemptions), 'g'),
    treatment: new RegExp(joinWordAlternatives(lexicon.treatmentTerms)),
    dosingVerb: new RegExp(dosingVerb),
    modalWithVerb: new RegExp(
      `${joinWordAlternatives(lexicon.modals)}${interveningWords},?[ ']${dosingVerb}`,
    ),
    imperative: new RegExp(`${CLAUSE_START}(?:(?:${lexicon.clauseOpeners})[ ']){0,3}${imperative}`),
    endorsement: new RegExp(joinWordAlternatives(lexicon.endorsements)),
    conditional: new RegExp(joinWordAlternatives(lexicon.conditionals)),
  };
}
