import { randomUUID } from 'node:crypto';
import type { ChangeEnvelope, PullResponse, User } from '@halflight/core/api';
import { createDeletion, createUpsert, type Change } from '@halflight/core/records';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '@halflight/dev/testing/server';
import { buildChange } from '@halflight/dev/testing/serverClient';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { afterAll, beforeEach } from 'vitest';

export const START_TIME = Date.parse('2027-01-04T08:00Z');

/** A signed-in client that sends its requests with `inject`. */
export interface TestDevice {
  user: User;
  sessionToken: string;
  inject: (options: InjectOptions) => Promise<LightMyRequestResponse>;
  pushChanges: (changes: ChangeEnvelope[]) => Promise<LightMyRequestResponse>;
  pullPage: (since?: string) => Promise<PullResponse>;
  /** Returns the changes of the first page. */
  pullChanges: () => Promise<ChangeEnvelope[]>;
}

export interface TestApi {
  server: TestServer;
  /** The server's clock. It is reset to START_TIME before each test. */
  clock: { now: number };
  /** The lines logged during the current test. */
  logLines: string[];
  /** Signs in to a new account unless `subject` names an existing one. */
  createDevice: (subject?: string) => Promise<TestDevice>;
  postIdToken: (idToken: string) => Promise<LightMyRequestResponse>;
}

/** Starts one server and database for the enclosing file or suite. */
export async function setUpTestApi(options: TestServerOptions = {}): Promise<TestApi> {
  const clock = { now: START_TIME };
  const logLines: string[] = [];
  const server = await startTestServer({
    getNow: () => clock.now,
    log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
    ...options,
  });
  beforeEach(() => {
    clock.now = START_TIME;
    logLines.length = 0;
  });
  afterAll(() => server.close());

  return {
    server,
    clock,
    logLines,
    createDevice: (subject = randomUUID()) => signInDevice(server, subject),
    postIdToken: (idToken) =>
      server.app.inject({
        method: 'POST',
        url: '/auth/google',
        body: { idToken, ageConfirmed: true, disclaimerAcceptedAt: clock.now },
      }),
  };
}

async function signInDevice(server: TestServer, subject: string): Promise<TestDevice> {
  const { sessionToken, user } = await server.signIn(subject);
  const inject: TestDevice['inject'] = (options) =>
    server.app.inject({
      ...options,
      headers: { authorization: `Bearer ${sessionToken}`, ...options.headers },
    });
  const pullPage: TestDevice['pullPage'] = async (since) =>
    (await inject({ url: '/sync/pull', query: since ? { since } : {} })).json();

  return {
    user,
    sessionToken,
    inject,
    pushChanges: (changes) => inject({ method: 'POST', url: '/sync/push', body: { changes } }),
    pullPage,
    pullChanges: async () => (await pullPage()).changes,
  };
}

/** Returns the status and error code of a response, such as "401 unauthorized". */
export function formatFailure(response: LightMyRequestResponse): string {
  return `${response.statusCode} ${response.json().code}`;
}

export function buildLogChange({
  id = randomUUID(),
  note = '',
  updatedAt = START_TIME,
}: { id?: string; note?: string; updatedAt?: number } = {}): Change {
  return buildChange(createUpsert('doseLog', buildDoseLog({ id, note })), updatedAt);
}

export function buildLogChanges(changeCount: number): Change[] {
  return Array.from({ length: changeCount }, () => buildLogChange());
}

export function buildLogTombstone(id: string, updatedAt: number): Change {
  return buildChange(createDeletion('doseLog', id), updatedAt);
}
