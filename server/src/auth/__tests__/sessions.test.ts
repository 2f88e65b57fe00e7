import { MS_PER_DAY } from '@halflight/core/time';
import { buildDevApp } from '@halflight/dev/server/buildDevApp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { formatFailure, setUpTestApi } from '../../__tests__/testApi';
import { sessions } from '../../db/tables';

const { server, clock, createDevice } = await setUpTestApi();

describe('authentication', () => {
  it.each([
    ['DELETE', '/auth/session'],
    ['POST', '/sync/push'],
    ['GET', '/sync/pull'],
    ['GET', '/entitlement'],
    ['POST', '/coach'],
    ['DELETE', '/account'],
  ] as const)('rejects %s %s without a session token', async (method, url) => {
    expect(formatFailure(await server.app.inject({ method, url }))).toBe('401 unauthorized');
  });

  it('protects a new route by default', async () => {
    const app = await buildDevApp({ databaseUrl: server.testDatabase.url });
    onTestFinished(() => app.close());
    app.get('/new-route', () => ({}));

    expect(formatFailure(await app.inject('/new-route'))).toBe('401 unauthorized');
  });

  it.each(['Bearer unknown', 'Bearer', 'Basic dXNlcg=='])(
    'rejects the header "%s"',
    async (authorization) => {
      const response = await server.app.inject({ url: '/entitlement', headers: { authorization } });

      expect(formatFailure(response)).toBe('401 unauthorized');
    },
  );
});

describe('a session', () => {
  it('is stored without its token', async () => {
    const device = await createDevice();

    const storedSessions = JSON.stringify(await server.app.database.select().from(sessions));

    expect(storedSessions).toContain(device.user.id);
    expect(storedSessions).not.toContain(device.sessionToken);
  });

  it('expires after 180 days unused', async () => {
    const device = await createDevice();
    clock.now += 180 * MS_PER_DAY;

    expect(formatFailure(await device.inject({ url: '/entitlement' }))).toBe('401 unauthorized');
  });

  it('is extended by each use', async () => {
    const device = await createDevice();
    clock.now += 179 * MS_PER_DAY;
    await device.inject({ url: '/entitlement' });
    clock.now += 179 * MS_PER_DAY;

    expect((await device.inject({ url: '/entitlement' })).statusCode).toBe(200);
  });
});

describe('DELETE /auth/session', () => {
  it('revokes the session', async () => {
    const device = await createDevice();

    const response = await device.inject({ method: 'DELETE', url: '/auth/session' });

    expect(response.statusCode).toBe(204);
    expect(formatFailure(await device.inject({ url: '/entitlement' }))).toBe('401 unauthorized');
  });

  it("keeps the sessions of the user's other devices", async () => {
    const phone = await createDevice();
    const tablet = await createDevice(phone.user.googleSub);

    await phone.inject({ method: 'DELETE', url: '/auth/session' });

    expect((await tablet.inject({ url: '/entitlement' })).statusCode).toBe(200);
  });
});
