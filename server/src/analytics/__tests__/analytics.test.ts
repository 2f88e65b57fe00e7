import { MS_PER_DAY } from '@halflight/core/time';
import type { LightMyRequestResponse } from 'fastify';
import { describe, expect, it } from 'vitest';
import { formatFailure, setUpTestApi } from '../../__tests__/testApi';
import { analyticsCounts } from '../../db/tables';

const { server, clock } = await setUpTestApi();

function postEvents(body: object): Promise<LightMyRequestResponse> {
  return server.app.inject({ method: 'POST', url: '/analytics/events', body });
}

describe('POST /analytics/events', () => {
  it('stores only a count per UTC date and event', async () => {
    await postEvents({ events: ['home_viewed', 'levels_viewed', 'home_viewed'] });
    await postEvents({ events: ['home_viewed'] });
    clock.now += MS_PER_DAY;
    await postEvents({ events: ['home_viewed'] });

    const rows = await server.app.database
      .select()
      .from(analyticsCounts)
      .orderBy(analyticsCounts.utcDate, analyticsCounts.event);

    expect(rows).toEqual([
      { utcDate: '2027-01-04', event: 'home_viewed', eventCount: 3 },
      { utcDate: '2027-01-04', event: 'levels_viewed', eventCount: 1 },
      { utcDate: '2027-01-05', event: 'home_viewed', eventCount: 1 },
    ]);
  });

  it.each([
    ['an unknown event', { events: ['dose_logged'] }],
    ['an additional field', { events: ['home_viewed'], userId: 'user' }],
    ['no event', { events: [] }],
    ['101 events', { events: new Array(101).fill('home_viewed') }],
  ])('rejects %s', async (_description, body) => {
    expect(formatFailure(await postEvents(body))).toBe('400 invalid_request');
  });
});
