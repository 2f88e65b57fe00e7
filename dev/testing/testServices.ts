import { FREE_ENTITLEMENT, type SignInResponse } from '@halflight/core/api';
import type { LocalDateTime } from '@halflight/core/time';
import type { Services } from '@halflight/mobile/src/services/services';
import { createDeviceStandIns, type DeviceStandIns } from '../mobile/standIns/deviceStandIns';
import { createMemoryFileSystem, type MemoryFileSystem } from '../mobile/standIns/fileSystem';
import { createMemorySecureStore } from '../mobile/standIns/secureStore';
import {
  createInterceptedTransport,
  PULL_ROUTE,
  PUSH_ROUTE,
  type InterceptedTransport,
} from './interceptedTransport';
import { createNodeSqliteClient } from './localStore';
import { createTestId } from './recordBuilders';

export const TEST_SESSION: SignInResponse = {
  sessionToken: 'test-session-token',
  user: {
    id: 'test-user',
    googleSub: 'test-subject',
    createdAt: 1,
    ageConfirmed: true,
    disclaimerAcceptedAt: 1,
  },
};

export type TestServices = Services &
  DeviceStandIns & {
    fileSystem: MemoryFileSystem;
    httpTransport: InterceptedTransport;
    /** Sets the value that the date and time picker returns. Until then, it is dismissed. */
    setPickedDateTime: (dateTime: LocalDateTime) => void;
  };

/** Services on in-memory SQLite, with a transport that answers as an empty free account. */
export function createTestServices(): TestServices {
  const standIns = createDeviceStandIns();
  const sqliteClient = createNodeSqliteClient();
  let pickedDateTime: LocalDateTime | null = null;

  return {
    ...standIns,
    appVersion: '1.0.0',
    createBilling: standIns.billing.createBilling,
    createId: () => createTestId(),
    dateTimePicker: { presentation: 'dialog', openDialog: () => Promise.resolve(pickedDateTime) },
    fileSystem: createMemoryFileSystem(),
    googleSignIn: {
      requestIdToken: () => Promise.resolve({ status: 'success', idToken: 'test-id-token' }),
    },
    httpTransport: createEmptyAccountTransport(),
    openSqliteClient: () => Promise.resolve(sqliteClient),
    secureStore: createMemorySecureStore(),
    setPickedDateTime(dateTime) {
      pickedDateTime = dateTime;
    },
  };
}

function createEmptyAccountTransport(): InterceptedTransport {
  const transport = createInterceptedTransport(null);
  transport.intercept('POST /auth/google', () => ({ status: 200, data: TEST_SESSION }));
  transport.intercept(PULL_ROUTE, () => ({
    status: 200,
    data: { changes: [], cursor: 'test-cursor', hasMore: false },
  }));
  transport.intercept(PUSH_ROUTE, () => ({ status: 200, data: {} }));
  transport.intercept('GET /entitlement', () => ({ status: 200, data: FREE_ENTITLEMENT }));
  return transport;
}
