import { ADVICE_LEXICONS } from './lexicons';
import type { AdviceLexicon } from './lexicons/types';
import { joinWordAlternatives } from './textPatterns';

const CLAUSE_START = '(?:^|[.,;:] |[\\n("“„«¡¿•-]) ?';
/** Replaces a removed phrase, so that the words around it do not become adjacent. */
const PLACEHOLDER = '#';

interface MoodPatterns {
  stopWord: RegExp;
  descriptivePhrase: RegExp;
  moodMarker: RegExp;
  imperative: RegExp;
  treatment: RegExp;
  dosingCommand: RegExp;
  /** A referral that proposes a change: "ask about stopping". */
  referralWithChange: RegExp;
}

const MOOD_PATTERNS = ADVICE_LEXICONS.map(compileLexicon);

/**
 * The Coach only describes the past. A normalized `sentence` about a treatment is therefore a
 * directive when its mood is modal, conditional, future, imperative or evaluative.
 */
export function isDirective(sentence: string, hasCompoundOrAmount: boolean): boolean {
  return selectPatterns(sentence).some((patterns) => {
    const text = sentence.replace(patterns.descriptivePhrase, PLACEHOLDER);
    if (patterns.dosingCommand.test(text) || patterns.referralWithChange.test(text)) return true;
    const isAboutTreatment = (part: string): boolean =>
      hasCompoundOrAmount || patterns.treatment.test(part);
    if (patterns.moodMarker.test(text)) return isAboutTreatment(text);
    // An imperative such as "increase" must not also count as the treatment term.
    return (
      patterns.imperative.test(text) &&
      isAboutTreatment(text.replace(patterns.imperative, PLACEHOLDER))
    );
  });
}

/**
 * Keeps the languages with the most stop words in `sentence`, because one language's verb endings
 * match another's nouns. A sentence without stop words is checked in every language.
 */
function selectPatterns(sentence: string): MoodPatterns[] {
  const counts = MOOD_PATTERNS.map(({ stopWord }) => sentence.match(stopWord)?.length ?? 0);
  return MOOD_PATTERNS.filter((_, index) => counts[index] === Math.max(...counts));
}

function compileLexicon(lexicon: AdviceLexicon): MoodPatterns {
  const conjunction = joinWordAlternatives([lexicon.conjunctions]);
  const treatmentTerm = joinWordAlternatives(lexicon.treatmentTerms);
  const referralVerb = joinWordAlternatives([lexicon.referralVerbs]);
  const neutralVerb = joinWordAlternatives([lexicon.referralVerbs, ...lexicon.diaryVerbs]);

  // Excludes an auxiliary use, with or without a particle: "keep logging", "continue to log".
  const notAuxiliary = `(?! (?:(?!${conjunction})\\w{1,2}[ '])?${neutralVerb})`;
  const dosingVerb = joinWordAlternatives(lexicon.dosingVerbs) + notAuxiliary;
  const clausePrefix = `${CLAUSE_START}(?:(?:${conjunction}|${lexicon.clauseOpeners})[ ']){0,3}`;
  const imperative = clausePrefix + joinWordAlternatives(lexicon.imperatives);
  const treatmentObject = ` (?:${lexicon.determiners})[ '](?:\\w+ )?${treatmentTerm}`;
  const unlistedImperative = `^ ?(?!${neutralVerb})(?:${lexicon.imperativeForm})(?=${treatmentObject})`;

  // In "should stop and ask", the marker governs "stop" rather than "ask".
  const interveningWord = `(?:[ '-](?!${conjunction}|${dosingVerb})\\w+)`;
  const notBeforeNeutralVerb = `(?!${interveningWord}{0,${lexicon.maxWordsBeforeVerb}}[ ']${neutralVerb})`;
  const marker = joinWordAlternatives(Object.values(lexicon.moodMarkers).flat());

  return {
    stopWord: new RegExp(joinWordAlternatives([lexicon.stopWords]), 'g'),
    descriptivePhrase: new RegExp(joinWordAlternatives(lexicon.descriptivePhrases), 'g'),
    moodMarker: new RegExp(marker + notBeforeNeutralVerb),
    imperative: new RegExp(`${imperative}${notAuxiliary}|${unlistedImperative}`),
    treatment: new RegExp(`${treatmentTerm}|${dosingVerb}`),
    dosingCommand: new RegExp(clausePrefix + joinWordAlternatives([lexicon.dosingCommands])),
    referralWithChange: new RegExp(`${referralVerb}[^,;]*${dosingVerb}`),
  };
}
