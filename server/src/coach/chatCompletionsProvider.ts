import OpenAI, { APIError } from 'openai';
import { ContentFilterFinishReasonError } from 'openai/error';
import { zodResponseFormat } from 'openai/helpers/zod';
import type * as z from 'zod';
import type { CoachConfig } from '../config';
import {
  CoachProviderError,
  draftSchema,
  reviewSchema,
  type CoachProvider,
  type ProviderErrorCode,
} from './coachProvider';
import { createAnswerPrompt, REVIEW_PROMPT } from './systemPrompts';

interface CompletionRequest<Output> {
  systemPrompt: string;
  input: object;
  outputSchema: z.ZodType<Output>;
}

/** Calls a model over the OpenAI-compatible chat-completions protocol. */
export function createChatCompletionsProvider({
  baseUrl,
  model,
  apiKey,
}: CoachConfig): CoachProvider {
  // Each option that is left undefined falls back to an OPENAI_ environment variable.
  const client = new OpenAI({
    // `new URL` rejects an empty baseUrl, which the client would replace with its default host.
    baseURL: new URL(baseUrl).href,
    apiKey,
    // Takes precedence over an Authorization line in OPENAI_CUSTOM_HEADERS.
    defaultHeaders: { Authorization: `Bearer ${apiKey}` },
    adminAPIKey: null,
    organization: null,
    project: null,
    // The debug level logs request bodies, which are health data.
    logLevel: 'off',
    // The delay between retries ignores the abort signal and could exceed the deadline.
    maxRetries: 0,
  });

  async function requestCompletion<Output>(
    { systemPrompt, input, outputSchema }: CompletionRequest<Output>,
    signal: AbortSignal,
  ): Promise<Output> {
    const completion = await client.chat.completions
      .parse(
        {
          model,
          messages: [
            { role: 'system', content: systemPrompt },
            { role: 'user', content: JSON.stringify(input) },
          ],
          response_format: zodResponseFormat(outputSchema, 'output'),
        },
        { signal },
      )
      .catch((cause: unknown) => {
        throw new CoachProviderError(classifyError(cause, signal), { cause });
      });

    const [choice] = completion.choices;
    if (choice?.message.refusal) throw new CoachProviderError('declined');
    if (choice?.finish_reason !== 'stop' || choice.message.parsed === null) {
      throw new CoachProviderError('invalid_reply');
    }
    return choice.message.parsed;
  }

  return {
    generateDraft: ({ locale, ...input }, signal) =>
      requestCompletion(
        { systemPrompt: createAnswerPrompt(locale), input, outputSchema: draftSchema },
        signal,
      ),
    reviewReply: (input, signal) =>
      requestCompletion({ systemPrompt: REVIEW_PROMPT, input, outputSchema: reviewSchema }, signal),
  };
}

function classifyError(error: unknown, signal: AbortSignal): ProviderErrorCode {
  if (signal.aborted) return 'timeout';
  if (error instanceof ContentFilterFinishReasonError) return 'declined';
  return error instanceof APIError ? 'unavailable' : 'invalid_reply';
}
