import type { SignInResult } from '@halflight/mobile/src/sync/session';
import type { ServerClient } from './serverClient';
import { createTestDevice, type TestDevice } from './testDevice';

type Server = ServerClient & { url: string };

export async function signInDevice(
  device: TestDevice,
  server: Server,
  subject: string,
): Promise<SignInResult> {
  return device.signIn(await server.requestIdToken(subject));
}

/** The device has not synced yet. Its database is in memory unless `filePath` is given. */
export async function createSignedInDevice(
  server: Server,
  subject: string,
  filePath?: string,
): Promise<TestDevice> {
  const device = await createTestDevice(server.url, filePath);
  await signInDevice(device, server, subject);
  return device;
}
