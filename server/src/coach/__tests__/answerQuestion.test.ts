import type { CoachRequest, CoachResponse } from '@halflight/core/api';
import { buildCoachDose, buildCoachRequest } from '@halflight/dev/testing/coachBuilders';
import { describe, expect, it } from 'vitest';
import { answerQuestion } from '../answerQuestion';
import { CoachProviderError, type CoachProvider } from '../coachProvider';
import { REFUSAL_NOTES } from '../refusalNotes';
import { createStubProvider } from './stubProvider';

const RECORDS = [buildCoachDose({ id: 'first-log' }), buildCoachDose({ id: 'second-log' })];
const REFUSAL = { text: REFUSAL_NOTES.en, citedIds: [], uncertainty: 'high', isRefusal: true };

function askQuestion(
  provider: CoachProvider,
  overrides: Partial<CoachRequest> = {},
): Promise<CoachResponse> {
  const request = buildCoachRequest({ records: RECORDS, ...overrides });
  return answerQuestion(provider, request, new AbortController().signal);
}

describe('answerQuestion', () => {
  it('returns a description of a recorded dose with its record id', async () => {
    expect(await askQuestion(createStubProvider())).toEqual({
      text: 'You logged 0.5 mg on January 7',
      citedIds: ['first-log'],
      uncertainty: 'low',
      isRefusal: false,
    });
  });

  it('gives the provider the request with references in place of record ids', async () => {
    const provider = createStubProvider();
    const { consentedAt, ...expectedPrompt } = buildCoachRequest({
      records: [buildCoachDose({ id: 'r1' }), buildCoachDose({ id: 'r2' })],
    });

    await askQuestion(provider);

    expect(provider.generateDraft).toHaveBeenCalledWith(expectedPrompt, expect.any(AbortSignal));
  });

  it('gives the provider no consentedAt', async () => {
    const provider = createStubProvider();

    await askQuestion(provider);

    expect(provider.generateDraft.mock.calls[0][0]).not.toHaveProperty('consentedAt');
  });

  it('cites only records that were sent, once each', async () => {
    const provider = createStubProvider({ citedIds: ['r2', 'r2', 'r3', 'first-log'] });

    expect((await askQuestion(provider)).citedIds).toEqual(['second-log']);
  });

  it('raises the uncertainty to high when nothing valid is cited', async () => {
    const provider = createStubProvider({ citedIds: ['r9'], uncertainty: 'low' });

    expect((await askQuestion(provider)).uncertainty).toBe('high');
  });

  it('removes inline references from the text', async () => {
    const provider = createStubProvider({ text: 'You logged two doses (r1, r2), one late [r2].' });

    expect((await askQuestion(provider)).text).toBe('You logged two doses, one late.');
  });

  it('refuses a question that the model classifies as a request for advice', async () => {
    expect(await askQuestion(createStubProvider({ isAdviceRequest: true, text: '' }))).toEqual(
      REFUSAL,
    );
  });

  it('refuses a directive even when the review would pass it', async () => {
    expect(await askQuestion(createStubProvider({ text: 'Skip your next dose.' }))).toEqual(
      REFUSAL,
    );
  });

  it('refuses a reply that only the review flags', async () => {
    const provider = createStubProvider({ text: 'Verdubbel je dosering.' });
    provider.reviewReply.mockResolvedValue({ containsAdvice: true });

    expect(await askQuestion(provider)).toEqual(REFUSAL);
    expect(provider.reviewReply).toHaveBeenCalledOnce();
  });

  it('reviews the reply together with its question', async () => {
    const provider = createStubProvider({ text: 'Yes.' });

    await askQuestion(provider, { question: 'Is twice as much fine?' });

    expect(provider.reviewReply).toHaveBeenCalledWith(
      { messages: [], question: 'Is twice as much fine?', reply: 'Yes.' },
      expect.any(AbortSignal),
    );
  });

  it('writes the refusal note in the requested locale', async () => {
    const answer = await askQuestion(createStubProvider({ isAdviceRequest: true }), {
      locale: 'de',
    });

    expect(answer.text).toBe(REFUSAL_NOTES.de);
  });

  it('rejects when the review fails', async () => {
    const provider = createStubProvider();
    provider.reviewReply.mockRejectedValue(new CoachProviderError('unavailable'));

    await expect(askQuestion(provider)).rejects.toMatchObject({ code: 'unavailable' });
  });

  it.each([
    ['blank', ' \n'],
    ['too long to store', 'a '.repeat(2500)],
  ])('rejects a text that is %s', async (_description, text) => {
    await expect(askQuestion(createStubProvider({ text }))).rejects.toMatchObject({
      code: 'invalid_reply',
    });
  });
});
