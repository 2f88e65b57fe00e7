import type { SignInResponse } from '@halflight/core/api';
import {
  PULL_ROUTE,
  PUSH_ROUTE,
  type TransportResponse,
} from '@halflight/dev/testing/interceptedTransport';
import { createTestDevice, type TestDevice } from '@halflight/dev/testing/testDevice';

export const SIGN_IN_RESPONSE: SignInResponse = {
  sessionToken: 'session-token',
  user: { id: 'user', googleSub: 'sub', createdAt: 1, ageConfirmed: true, disclaimerAcceptedAt: 1 },
};

export const EMPTY_PAGE: TransportResponse = {
  status: 200,
  data: { changes: [], cursor: 'cursor', hasMore: false },
};

/** Returns a signed-in device whose requests get fixed responses, so that timers can be faked. */
export async function createStubbedDevice(): Promise<TestDevice> {
  const device = await createTestDevice(null);
  const { intercept } = device.httpTransport;
  intercept('POST /auth/google', () => ({ status: 200, data: SIGN_IN_RESPONSE }));
  intercept(PULL_ROUTE, ({ authorization }) => (authorization ? EMPTY_PAGE : { status: 401 }));
  intercept(PUSH_ROUTE, () => ({ status: 200, data: {} }));
  await device.signIn('id-token');
  return device;
}

/** Every sync starts with one pull request. */
export function countSyncs(device: TestDevice): number {
  return device.httpTransport.listRequests(PULL_ROUTE).length;
}
