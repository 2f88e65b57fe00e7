import { sql } from 'drizzle-orm';
import type { InjectOptions } from 'fastify';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildLogChange, setUpTestApi } from '../../__tests__/testApi';

const { server, logLines, createDevice } = await setUpTestApi();

function buildPushRequest(contentType: string, body: string): InjectOptions {
  return { method: 'POST', url: '/sync/push', headers: { 'content-type': contentType }, body };
}

describe('a response', () => {
  it.each(['/health', '/entitlement', '/unknown'])(
    'to GET %s has the cache and security headers',
    async (url) => {
      expect((await server.app.inject(url)).headers).toMatchObject({
        'cache-control': 'no-store',
        'x-content-type-options': 'nosniff',
        'strict-transport-security': expect.stringContaining('max-age'),
      });
    },
  );

  it.each<[string, number, string, InjectOptions]>([
    ['an unknown path', 404, 'not_found', { url: '/nausea' }],
    ['a malformed path', 400, 'invalid_request', { url: '/nausea%zz' }],
    ['malformed JSON', 400, 'invalid_request', buildPushRequest('application/json', '{nausea')],
    ['an empty body', 400, 'invalid_request', buildPushRequest('application/json', '')],
    [
      'a wrong field type',
      400,
      'invalid_request',
      buildPushRequest('application/json', '{"changes":"nausea"}'),
    ],
    ['XML', 400, 'invalid_request', buildPushRequest('application/xml', '<nausea/>')],
  ])(
    'to %s is %i %s and does not quote the request',
    async (_description, statusCode, code, request) => {
      const device = await createDevice();

      const response = await device.inject(request);

      expect(response.statusCode).toBe(statusCode);
      expect(response.json()).toEqual({ code, message: expect.not.stringContaining('nausea') });
      expect(logLines.join()).not.toContain('nausea');
    },
  );
});

describe('the request log', () => {
  it('has one line with the route and the status', async () => {
    await server.app.inject('/entitlement');

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { req: { method: 'GET', route: '/entitlement' }, res: { statusCode: 401 } },
    ]);
  });

  it('has no token, cursor or client address', async () => {
    const device = await createDevice();
    const { cursor } = await device.pullPage();

    await device.pullPage(cursor);

    expect(logLines.join()).toContain('"route":"/sync/pull"');
    for (const value of [device.sessionToken, cursor, '127.0.0.1']) {
      expect(logLines.join()).not.toContain(value);
    }
  });
});

describe('a failed query', () => {
  const failingChange = buildLogChange({ id: 'failing', note: 'nausea' });

  beforeAll(async () => {
    await server.app.database.execute(sql`alter table records add check (id <> 'failing')`);
  });

  it('responds with a fixed message', async () => {
    const device = await createDevice();

    const response = await device.pushChanges([failingChange]);

    expect(response.statusCode).toBe(500);
    expect(response.json()).toEqual({
      code: 'internal_error',
      message: 'The server failed to process the request',
    });
  });

  it('logs the SQLSTATE but no SQL or health data', async () => {
    const device = await createDevice();

    await device.pushChanges([failingChange]);

    expect(logLines.join()).toContain('"code":"23514"');
    expect(logLines.join()).not.toMatch(/nausea|semaglutide|insert into/);
  });
});
