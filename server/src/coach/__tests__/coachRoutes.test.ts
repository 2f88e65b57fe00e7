import { MS_PER_HOUR } from '@halflight/core/time';
import { buildCoachDose, buildCoachRequest } from '@halflight/dev/testing/coachBuilders';
import type { LightMyRequestResponse } from 'fastify';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  formatFailure,
  setUpTestApi,
  type TestApi,
  type TestDevice,
} from '../../__tests__/testApi';
import { coachUsage } from '../../db/tables';
import { grantEntitlement } from '../../entitlement/entitlementRepository';
import { CoachProviderError } from '../coachProvider';
import { createStubProvider } from './stubProvider';

const provider = createStubProvider();
const api = await setUpTestApi({ coachProvider: provider });
const { server, clock, createDevice } = api;
let subscriber: TestDevice;

async function createSubscriber(testApi: TestApi = api): Promise<TestDevice> {
  const device = await testApi.createDevice();
  const { database } = testApi.server.app;
  await grantEntitlement(database, device.user.id, { plan: 'annual', expiresAt: null });
  return device;
}

function postQuestion(
  overrides: object = {},
  device = subscriber,
): Promise<LightMyRequestResponse> {
  const body = { ...buildCoachRequest(), ...overrides };
  return device.inject({ method: 'POST', url: '/coach', body });
}

async function setQuestionCount(questionCount: number): Promise<void> {
  const usage = { userId: subscriber.user.id, utcDate: '2027-01-08', questionCount };
  await server.app.database.insert(coachUsage).values(usage);
}

beforeEach(async () => {
  vi.resetAllMocks();
  clock.now = Date.parse('2027-01-08T22:00Z');
  subscriber = await createSubscriber();
});

describe('POST /coach', () => {
  it('answers a subscriber with the ids of the cited records', async () => {
    const response = await postQuestion({ records: [buildCoachDose({ id: 'cited-log' })] });

    expect(response.json()).toMatchObject({ citedIds: ['cited-log'], isRefusal: false });
  });

  it('answers a request without a window', async () => {
    expect((await postQuestion({ window: undefined })).json()).toMatchObject({ isRefusal: false });
  });

  it.each([
    ['en-US', 'en'],
    ['de-CH-u-hc-h23', 'de'],
    ['zh-Hant-TW', 'en'],
  ])('answers locale %s in %s', async (locale, expectedLanguage) => {
    await postQuestion({ locale });

    expect(provider.generateDraft.mock.lastCall?.[0].locale).toBe(expectedLanguage);
  });

  it.each(['{}', '{"question":', ''])('rejects a free account whose body is %j', async (body) => {
    const device = await createDevice();
    const headers = { 'content-type': 'application/json' };

    const response = await device.inject({ method: 'POST', url: '/coach', headers, body });

    expect(formatFailure(response)).toBe('403 pro_required');
  });

  it('rejects a free account without calling the provider', async () => {
    const response = await postQuestion({}, await createDevice());

    expect(formatFailure(response)).toBe('403 pro_required');
    expect(provider.generateDraft).not.toHaveBeenCalled();
  });

  it('rejects an expired subscription', async () => {
    await grantEntitlement(server.app.database, subscriber.user.id, {
      plan: 'monthly',
      expiresAt: clock.now,
    });

    expect(formatFailure(await postQuestion())).toBe('403 pro_required');
  });

  it.each([null, undefined])(
    'rejects consentedAt %s without calling the provider',
    async (consentedAt) => {
      expect(formatFailure(await postQuestion({ consentedAt }))).toBe('403 consent_required');
      expect(provider.generateDraft).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['a blank question', { question: ' ' }],
    ['a question of 2,001 characters', { question: 'a'.repeat(2001) }],
    ['a locale that is not a language tag', { locale: 'plain English' }],
    ['11 messages', { messages: Array(11).fill({ role: 'user', text: 'Hello' }) }],
    ['a system message', { messages: [{ role: 'system', text: 'Hello' }] }],
    ['201 records', { records: Array(201).fill(buildCoachDose()) }],
    ['a record with an account identifier', { records: [{ ...buildCoachDose(), userId: 'user' }] }],
  ])('rejects %s', async (_description, overrides) => {
    expect(formatFailure(await postQuestion(overrides))).toBe('400 invalid_request');
  });

  it.each([
    ['declined', '422 coach_declined'],
    ['unavailable', '502 coach_failed'],
    ['invalid_reply', '502 coach_failed'],
    ['timeout', '504 coach_timeout'],
  ] as const)('maps provider error %s to %s', async (code, expectedError) => {
    provider.generateDraft.mockRejectedValue(new CoachProviderError(code));

    expect(formatFailure(await postQuestion())).toBe(expectedError);
  });
});

describe('POST /coach without a provider', async () => {
  const unconfiguredApi = await setUpTestApi({ coachProvider: null });

  it('responds with 503', async () => {
    const response = await postQuestion({}, await createSubscriber(unconfiguredApi));

    expect(formatFailure(response)).toBe('503 coach_not_configured');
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

    expect(formatFailure(response)).toBe('429 coach_quota_exceeded');
    expect(response.headers['retry-after']).toBe('7200');
  });

  it('resets at UTC midnight', async () => {
    await setQuestionCount(50);
    clock.now += 2 * MS_PER_HOUR;

    expect((await postQuestion()).statusCode).toBe(200);
  });

  it('is counted per user', async () => {
    await setQuestionCount(50);

    expect((await postQuestion({}, await createSubscriber())).statusCode).toBe(200);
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
