import { MAX_PUSH_BYTES } from '@halflight/core/api';
import { ENTITIES } from '@halflight/core/records';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildLogChange,
  buildLogChanges,
  formatFailure,
  setUpTestApi,
} from '../../__tests__/testApi';

const { createDevice } = await setUpTestApi();
const validChange = buildLogChange();

describe('POST /sync/push validation', () => {
  it.each([
    ['an unknown entity', { entity: 'bloodPressure' }, 'entity'],
    ['an entity named after an inherited property', { entity: 'constructor' }, 'entity'],
    ['an id with NUL', { id: 'log\0' }, 'id'],
    ['a fractional timestamp', { updatedAt: 1.5 }, 'updatedAt'],
    ['a timestamp beyond bigint', { updatedAt: 1e30 }, 'updatedAt'],
    ['null data', { data: null }, 'data'],
    ['absent data', { data: undefined }, 'data'],
    ['an unknown field', { data: { ...validChange.data, color: 'red' } }, 'data'],
    ['an amount of 0', { data: { ...validChange.data, amount: 0 } }, 'amount'],
  ])('rejects a change with %s and names the field', async (_description, overrides, field) => {
    const device = await createDevice();
    const change = { ...validChange, ...overrides };

    const response = await device.pushChanges([buildLogChange(), change]);

    expect(formatFailure(response)).toBe('422 changes_rejected');
    expect(response.json().rejectedChanges).toEqual([
      { entity: change.entity, id: change.id, message: expect.stringMatching(`^${field}: `) },
    ]);
  });

  it('applies no change of a rejected push', async () => {
    const device = await createDevice();

    await device.pushChanges([validChange, { ...buildLogChange(), entity: 'bloodPressure' }]);

    expect(await device.pullChanges()).toEqual([]);
  });

  it.each([
    ['replaces NUL', 'a\0b', 'a\uFFFDb'],
    ['replaces a lone high surrogate', 'a\uD83D', 'a\uFFFD'],
    ['replaces a lone low surrogate', '\uDC89a', '\uFFFDa'],
    ['keeps emoji, quotes and escapes', '💉 "é" \\u0000\n', '💉 "é" \\u0000\n'],
  ])('%s in text', async (_description, note, expectedNote) => {
    const device = await createDevice();

    await device.pushChanges([buildLogChange({ note })]);

    expect(await device.pullChanges()).toMatchObject([{ data: { note: expectedNote } }]);
  });

  it('responds to any change envelope with 200 or 422', async () => {
    const device = await createDevice();
    const text = fc.string({ unit: fc.constantFrom('a', '\0', '\uD83D', '\uDC89', '\\', '"') });
    const logData = fc
      .record({ note: text, amount: fc.double({ min: 0, max: 1 }) })
      .map((fields) => ({ ...validChange.data, ...fields }));
    const overrides = fc.record(
      {
        entity: fc.oneof(fc.constantFrom(...ENTITIES), text),
        id: text,
        updatedAt: fc.maxSafeInteger(),
        deleted: fc.boolean(),
        data: fc.oneof(logData, fc.dictionary(text, text), text),
      },
      { requiredKeys: [] },
    );

    await fc.assert(
      fc.asyncProperty(overrides, async (fields) => {
        const response = await device.pushChanges([{ ...buildLogChange(), ...fields }]);
        expect([200, 422]).toContain(response.statusCode);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('rejects 501 changes and states the limit', async () => {
    const device = await createDevice();

    const response = await device.pushChanges(buildLogChanges(501));

    expect(formatFailure(response)).toBe('400 invalid_request');
    expect(response.json().message).toContain('500');
  });

  it('checks the change count before it validates any change', async () => {
    const device = await createDevice();

    const response = await device.pushChanges(new Array(1_000_000).fill(0));

    expect(response.json().message).toMatch(/^body\/changes Too big[^,]*$/);
  });

  it('rejects a body over 8 MB and states the limit', async () => {
    const device = await createDevice();

    const response = await device.pushChanges([
      buildLogChange({ note: 'a'.repeat(MAX_PUSH_BYTES) }),
    ]);

    expect(formatFailure(response)).toBe('413 body_too_large');
    expect(response.json().message).toContain(String(MAX_PUSH_BYTES));
  });
});
