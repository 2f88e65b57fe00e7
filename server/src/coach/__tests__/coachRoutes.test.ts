import type { SignInResponse } from '@halflight/core/api';
import { MS_PER_HOUR } from '@halflight/core/time';
import { buildCoachDose, buildCoachRequest } from '@halflight/dev/testing/coachBuilders';
import { createTestId } from '@halflight/dev/testing/recordBuilders';
import { startTestServer, type TestServer } from '@halflight/dev/testing/server';
import type { LightMyRequestResponse } from 'fastify';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { coachUsage } from '../../db/tables';
import { grantEntitlement } from '../../entitlement/entitlementRepository';
import { CoachProviderError } from '../coachProvider';
import { createStubProvider } from './stubProvider';

const INITIAL_NOW = Date.parse('2027-01-08T22:00Z');

const provider = createStubProvider();
let now = INITIAL_NOW;
let server: TestServer;
let subscriber: SignInResponse;

async function signInSubscriber(target: TestServer): Promise<SignInResponse> {
  const session = await target.signIn(createTestId('subscriber'));
  await grantEntitlement(target.app.database, session.user.id, { plan: 'annual', expiresAt: null });
  return session;
}

function postQuestion(
  overrides: object = {},
  { sessionToken } = subscriber,
  { app } = server,
): Promise<LightMyRequestResponse> {
  return app.inject({
    method: 'POST',
    url: '/coach',
    headers: { authorization: `Bearer ${sessionToken}` },
    body: { ...buildCoachRequest(), ...overrides },
  });
}

async function setQuestionCount(questionCount: number): Promise<void> {
  const usage = { userId: subscriber.user.id, utcDate: '2027-01-08', questionCount };
  await server.app.database.insert(coachUsage).values(usage);
}

function formatError(response: LightMyRequestResponse): string {
  return `${response.statusCode} ${response.json().code}`;
}

beforeAll(async () => {
  server = await startTestServer({
    coachProvider: provider,
    getNow: () => now,
    log: { level: 'silent' },
  });
});

beforeEach(async () => {
  vi.resetAllMocks();
  now = INITIAL_NOW;
  subscriber = await signInSubscriber(server);
});

afterAll(() => server.close());

describe('POST /coach', () => {
  it('answers a subscriber with the ids of the cited records', async () => {
    const response = await postQuestion({ records: [buildCoachDose({ id: 'cited-log' })] });

    expect(response.json()).toMatchObject({ citedIds: ['cited-log'], isRefusal: false });
  });

  it('rejects a free account without calling the provider', async () => {
    const response = await postQuestion({}, await server.signIn('free'));

    expect(formatError(response)).toBe('403 pro_required');
    expect(provider.generateDraft).not.toHaveBeenCalled();
  });

  it('rejects an expired subscription', async () => {
    await grantEntitlement(server.app.database, subscriber.user.id, {
      plan: 'monthly',
      expiresAt: now,
    });

    expect(formatError(await postQuestion())).toBe('403 pro_required');
  });

  it.each([null, undefined])(
    'rejects consentedAt %s without calling the provider',
    async (consentedAt) => {
      expect(formatError(await postQuestion({ consentedAt }))).toBe('403 consent_required');
      expect(provider.generateDraft).not.toHaveBeenCalled();
    },
  );

  it('responds with 503 when no provider is configured', async () => {
    const otherServer = await startTestServer({ coachProvider: null, log: { level: 'silent' } });
    onTestFinished(() => otherServer.close());

    const response = await postQuestion({}, await signInSubscriber(otherServer), otherServer);

    expect(formatError(response)).toBe('503 coach_not_configured');
  });

  it.each([
    ['a blank question', { question: ' ' }],
    ['a question of 2,001 characters', { question: 'a'.repeat(2001) }],
    ['11 messages', { messages: Array(11).fill({ role: 'user', text: 'Hello' }) }],
    ['a system message', { messages: [{ role: 'system', text: 'Hello' }] }],
    ['201 records', { records: Array(201).fill(buildCoachDose()) }],
    ['a record with an account identifier', { records: [{ ...buildCoachDose(), userId: 'user' }] }],
  ])('rejects %s', async (_description, overrides) => {
    expect(formatError(await postQuestion(overrides))).toBe('400 invalid_request');
  });

  it.each([
    ['declined', '422 coach_declined'],
    ['unavailable', '502 coach_failed'],
    ['invalid_reply', '502 coach_failed'],
    ['timeout', '504 coach_timeout'],
  ] as const)('maps provider error %s to %s', async (code, expectedError) => {
    provider.generateDraft.mockRejectedValue(new CoachProviderError(code));

    expect(formatError(await postQuestion())).toBe(expectedError);
  });
});

describe('the daily quota', () => {
  it('admits exactly 50 of 60 concurrent questions', async () => {
    const responses = await Promise.all(Array.from({ length: 60 }, () => postQuestion()));

    expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(50);
  });

  it('reports the seconds until UTC midnight', async () => {
    await setQuestionCount(50);

    const response = await postQuestion();

    expect(formatError(response)).toBe('429 coach_quota_exceeded');
    expect(response.headers['retry-after']).toBe('7200');
  });

  it('resets at UTC midnight', async () => {
    await setQuestionCount(50);
    now += 2 * MS_PER_HOUR;

    expect((await postQuestion()).statusCode).toBe(200);
  });

  it('is counted per user', async () => {
    await setQuestionCount(50);

    expect((await postQuestion({}, await signInSubscriber(server))).statusCode).toBe(200);
  });

  it.each([
    ['unavailable', 200],
    ['invalid_reply', 429],
  ] as const)(
    'after a 50th question fails as %s, responds with %i',
    async (code, expectedStatus) => {
      await setQuestionCount(49);
      provider.generateDraft.mockRejectedValueOnce(new CoachProviderError(code));
      await postQuestion();

      expect((await postQuestion()).statusCode).toBe(expectedStatus);
    },
  );
});
