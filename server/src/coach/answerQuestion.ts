import { coachResponseSchema, type CoachRequest, type CoachResponse } from '@halflight/core/api';
import { containsDoseAdvice } from '@halflight/core/coach/advice';
import { selectLanguage } from '@halflight/core/locale';
import type { Language } from '@halflight/core/records';
import { CoachProviderError, type CoachProvider } from './coachProvider';
import { assignReferences, removeInlineReferences, resolveReferences } from './recordReferences';
import { REFUSAL_NOTES } from './refusalNotes';

const replySchema = coachResponseSchema.shape.text.trim().min(1);

/** Model text is returned only after both `containsDoseAdvice` and the review have passed it. */
export async function answerQuestion(
  provider: CoachProvider,
  request: CoachRequest,
  signal: AbortSignal,
): Promise<CoachResponse> {
  const { question, messages, window, records } = request;
  // `containsDoseAdvice` and the refusal notes cover only the app's languages.
  const locale = selectLanguage([request.locale]);
  const prompt = { locale, window, records: assignReferences(records), messages, question };
  const draft = await provider.generateDraft(prompt, signal);
  if (draft.isAdviceRequest) return createRefusal(locale);

  const reply = replySchema.safeParse(removeInlineReferences(draft.text)).data;
  if (reply === undefined) throw new CoachProviderError('invalid_reply');
  if (containsDoseAdvice(reply, records)) return createRefusal(locale);

  const review = await provider.reviewReply({ messages, question, reply }, signal);
  if (review.containsAdvice) return createRefusal(locale);

  const citedIds = resolveReferences(draft.citedIds, records);
  const uncertainty = citedIds.length === 0 ? 'high' : draft.uncertainty;
  return { text: reply, citedIds, uncertainty, isRefusal: false };
}

function createRefusal(locale: Language): CoachResponse {
  return { text: REFUSAL_NOTES[locale], citedIds: [], uncertainty: 'high', isRefusal: true };
}
