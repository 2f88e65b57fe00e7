import type { CoachPrompt, CoachProvider, Draft } from '@halflight/server/coach/coachProvider';
import {
  summarizeDoses,
  summarizeRating,
  summarizeSideEffects,
  summarizeWeights,
  summarizeWorkouts,
  type Summarize,
  type Summary,
} from './recordSummaries';

const STAND_IN_NOTICE = '(From the dev stand-in, not a model.)';
const ADVICE_REQUEST_PATTERN = /\b(should|can|may) i\b|recommend/;
const MIN_PATTERN_RECORD_COUNT = 3;

const EMPTY_SUMMARY: Summary = {
  text: 'The records in this period do not answer that.',
  citedRecords: [],
};

/** The first match wins. A question that matches none is answered with the doses. */
const TOPICS: { pattern: RegExp; summarize: Summarize }[] = [
  { pattern: /side effect|symptom|nause|headache|fatigue/, summarize: summarizeSideEffects },
  { pattern: /appetite|hung/, summarize: (records) => summarizeRating(records, 'appetite') },
  { pattern: /energy/, summarize: (records) => summarizeRating(records, 'energy') },
  { pattern: /mood/, summarize: (records) => summarizeRating(records, 'mood') },
  { pattern: /weigh/, summarize: summarizeWeights },
  { pattern: /workout|train|exercise/, summarize: summarizeWorkouts },
];

/** Answers in English from the records sent, by keyword. Its review passes every reply. */
export function createCoachStandIn(): CoachProvider {
  return {
    generateDraft: (prompt) => Promise.resolve(computeDraft(prompt)),
    reviewReply: () => Promise.resolve({ containsAdvice: false }),
  };
}

function computeDraft(prompt: CoachPrompt): Draft {
  const question = prompt.question.toLowerCase();
  const summarize =
    TOPICS.find(({ pattern }) => pattern.test(question))?.summarize ?? summarizeDoses;
  const { text, citedRecords } = summarize(prompt.records, question) ?? EMPTY_SUMMARY;
  return {
    isAdviceRequest: ADVICE_REQUEST_PATTERN.test(question),
    text: `${text}\n${STAND_IN_NOTICE}`,
    citedIds: citedRecords.map((record) => record.id),
    uncertainty: citedRecords.length >= MIN_PATTERN_RECORD_COUNT ? 'medium' : 'high',
  };
}
