import { randomUUID } from 'node:crypto';
import type { DoseLog } from '@halflight/core/records';
import { test } from 'vitest';
import { buildDoseLog } from '../../testing/recordBuilders';
import { startTestServer } from '../../testing/server';
import { createSignedInDevice } from '../../testing/signInDevice';

/** Provides one server per file, and per test a new account with two signed-in devices. */
export const it = test
  .extend('serverLogLevel', { scope: 'file' }, 'warn')
  .extend('server', { scope: 'file' }, async ({ serverLogLevel }, { onCleanup }) => {
    const server = await startTestServer({ log: { level: serverLogLevel } });
    onCleanup(server.close);
    return server;
  })
  .extend('subject', () => randomUUID())
  .extend('phone', ({ server, subject }) => createSignedInDevice(server, subject))
  .extend('tablet', ({ server, subject }) => createSignedInDevice(server, subject));

export function buildDoseLogs(logCount: number): DoseLog[] {
  return Array.from({ length: logCount }, () => buildDoseLog());
}
