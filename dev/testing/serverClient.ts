import {
  MAX_PUSH_CHANGE_COUNT,
  pullResponseSchema,
  signInResponseSchema,
  type ChangeEnvelope,
  type SignInResponse,
} from '@halflight/core/api';
import { splitIntoChunks } from '@halflight/core/collections';
import type { Change, RecordWrite } from '@halflight/core/records';
import type { Instant } from '@halflight/core/time';
import * as z from 'zod';

const REQUEST_TIMEOUT_MS = 15_000;

/** Sets up and reads a dev server's data over HTTP. Each function rejects on a status outside 2xx. */
export interface ServerClient {
  requestIdToken: (subject: string) => Promise<string>;
  signIn: (subject: string) => Promise<SignInResponse>;
  /** Pushes any number of writes. `updatedAt` defaults to the current time. */
  pushWrites: (
    sessionToken: string,
    writes: readonly RecordWrite[],
    updatedAt?: Instant,
  ) => Promise<void>;
  /** Returns every record and tombstone of the account, in version order. */
  pullAllChanges: (sessionToken: string) => Promise<ChangeEnvelope[]>;
}

export function buildChange({ entity, id, data }: RecordWrite, updatedAt: Instant): Change {
  return { entity, id, updatedAt, deleted: data === null, data };
}

export function createServerClient(url: string): ServerClient {
  /** Sends a POST when there is a body, and otherwise a GET. */
  async function sendRequest(
    path: string,
    { sessionToken, body }: { sessionToken?: string; body?: object },
  ): Promise<unknown> {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`${path} responded with status ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }

  async function requestIdToken(subject: string): Promise<string> {
    const response = await sendRequest('/dev/id-token', { body: { subject } });
    return z.object({ idToken: z.string() }).parse(response).idToken;
  }

  return {
    requestIdToken,

    async signIn(subject) {
      const idToken = await requestIdToken(subject);
      const body = { idToken, ageConfirmed: true, disclaimerAcceptedAt: Date.now() };
      return signInResponseSchema.parse(await sendRequest('/auth/google', { body }));
    },

    async pushWrites(sessionToken, writes, updatedAt = Date.now()) {
      for (const chunk of splitIntoChunks(writes, MAX_PUSH_CHANGE_COUNT)) {
        const changes = chunk.map((write) => buildChange(write, updatedAt));
        await sendRequest('/sync/push', { sessionToken, body: { changes } });
      }
    },

    async pullAllChanges(sessionToken) {
      const changes: ChangeEnvelope[] = [];
      let path = '/sync/pull';
      while (true) {
        const page = pullResponseSchema.parse(await sendRequest(path, { sessionToken }));
        changes.push(...page.changes);
        if (!page.hasMore) return changes;
        path = `/sync/pull?since=${encodeURIComponent(page.cursor)}`;
      }
    },
  };
}
