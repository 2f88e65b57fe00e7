import {
  PULL_ROUTE,
  PUSH_ROUTE,
  type TransportResponse,
} from '@halflight/dev/testing/interceptedTransport';
import { createTestDevice, type TestDevice } from '@halflight/dev/testing/testDevice';
import { TEST_SESSION } from '@halflight/dev/testing/testServices';

export const EMPTY_PAGE: TransportResponse = {
  status: 200,
  data: { changes: [], cursor: 'cursor', hasMore: false },
};

/** Returns a signed-in device whose requests get fixed responses, so that timers can be faked. */
export async function createStubbedDevice(): Promise<TestDevice> {
  const device = await createTestDevice(null);
  const { intercept } = device.httpTransport;
  intercept('POST /auth/google', () => ({ status: 200, data: TEST_SESSION }));
  intercept(PULL_ROUTE, ({ authorization }) => (authorization ? EMPTY_PAGE : { status: 401 }));
  intercept(PUSH_ROUTE, () => ({ status: 200, data: {} }));
  await device.signIn('id-token');
  return device;
}

/** Every sync starts with one pull request. */
export function countSyncs(device: TestDevice): number {
  return device.httpTransport.listRequests(PULL_ROUTE).length;
}
