import { MAX_ACCOUNT_RECORD_COUNT, RECORD_LIMIT_MESSAGE } from '@halflight/core/api';
import { and, eq, sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  buildLogChange,
  buildLogTombstone,
  formatFailure,
  setUpTestApi,
  START_TIME,
} from '../../__tests__/testApi';
import { records, users } from '../../db/tables';

const FILLER_RECORD_COUNT = MAX_ACCOUNT_RECORD_COUNT - 1;

const { server, createDevice } = await setUpTestApi();
const { database } = server.app;
const device = await createDevice();

beforeAll(async () => {
  await database.insert(records).select(sql`
    select ${device.user.id}, 'doseSkip', version, version, 0, '{"skippedAt":0}'
    from generate_series(1, ${FILLER_RECORD_COUNT}::integer) as version
  `);
});

beforeEach(async () => {
  await database
    .delete(records)
    .where(and(eq(records.userId, device.user.id), eq(records.entity, 'doseLog')));
  await database.update(users).set({ lastVersion: FILLER_RECORD_COUNT });
});

describe('an account with capacity for one record', () => {
  it('rejects only the second of two new records', async () => {
    const response = await device.pushChanges([buildLogChange(), buildLogChange({ id: 'second' })]);

    expect(response.json().rejectedChanges).toEqual([
      { entity: 'doseLog', id: 'second', message: RECORD_LIMIT_MESSAGE },
    ]);
  });
});

describe('an account with 500,000 records', () => {
  beforeEach(async () => {
    await device.pushChanges([buildLogChange({ id: 'last' })]);
  });

  it('rejects a new record', async () => {
    expect(formatFailure(await device.pushChanges([buildLogChange()]))).toBe(
      '422 changes_rejected',
    );
  });

  it('accepts an edit', async () => {
    const edit = buildLogChange({ id: 'last', note: 'edited', updatedAt: START_TIME + 1 });

    expect((await device.pushChanges([edit])).statusCode).toBe(200);
  });

  it('accepts a new record after a deletion', async () => {
    await device.pushChanges([buildLogTombstone('last', START_TIME + 1)]);

    expect((await device.pushChanges([buildLogChange()])).statusCode).toBe(200);
  });

  it('accepts the deletion of a record that it never stored', async () => {
    expect((await device.pushChanges([buildLogTombstone('rejected', START_TIME)])).statusCode).toBe(
      200,
    );
  });
});
