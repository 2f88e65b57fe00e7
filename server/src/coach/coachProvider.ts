import type { CoachRequest } from '@halflight/core/api';
import { UNCERTAINTY_LEVELS, type Language } from '@halflight/core/records';
import * as z from 'zod';

/** All that a provider receives. The `id` of each record is a per-request reference. */
export interface CoachPrompt extends Omit<CoachRequest, 'consentedAt'> {
  locale: Language;
}

export const draftSchema = z.object({
  isAdviceRequest: z.boolean(),
  text: z.string(),
  citedIds: z.array(z.string()),
  uncertainty: z.enum(UNCERTAINTY_LEVELS),
});
/** A model's answer before it is checked. */
export type Draft = z.infer<typeof draftSchema>;

/** The conversation is included because a reply such as "Yes" is advice only in context. */
interface ReviewRequest extends Pick<CoachPrompt, 'messages' | 'question'> {
  reply: string;
}

export const reviewSchema = z.object({ containsAdvice: z.boolean() });
export type Review = z.infer<typeof reviewSchema>;

/** Both methods reject with a CoachProviderError. */
export interface CoachProvider {
  generateDraft: (prompt: CoachPrompt, signal: AbortSignal) => Promise<Draft>;
  reviewReply: (request: ReviewRequest, signal: AbortSignal) => Promise<Review>;
}

/** "unavailable" is a connection error or an HTTP error status. */
export type ProviderErrorCode = 'unavailable' | 'timeout' | 'declined' | 'invalid_reply';

export class CoachProviderError extends Error {
  override readonly name = 'CoachProviderError';
  readonly code: ProviderErrorCode;

  constructor(code: ProviderErrorCode, options?: ErrorOptions) {
    super(`The model provider call failed with code "${code}"`, options);
    this.code = code;
  }
}
