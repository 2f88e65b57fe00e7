import { describe, expect, it } from 'vitest';
import { buildLogChange, buildLogTombstone, setUpTestApi } from '../../__tests__/testApi';
import {
  runDuringUncommittedPush,
  waitForBlockedConnection,
} from '../../__tests__/uncommittedPush';

const { server, createDevice } = await setUpTestApi();

const original = buildLogChange({ id: 'log', note: 'original', updatedAt: 1000 });
const simultaneousEdit = buildLogChange({ id: 'log', note: 'simultaneous', updatedAt: 1000 });
const deletion = buildLogTombstone('log', 2000);
const laterEdit = buildLogChange({ id: 'log', note: 'later', updatedAt: 3000 });

describe.each([
  { rule: 'a later edit wins', changes: [original, laterEdit], expected: laterEdit },
  { rule: 'an earlier edit loses', changes: [laterEdit, original], expected: laterEdit },
  {
    rule: 'the first of equal timestamps stays',
    changes: [original, simultaneousEdit],
    expected: original,
  },
  { rule: 'a deletion leaves a tombstone', changes: [original, deletion], expected: deletion },
  {
    rule: 'a stale edit cannot undo a deletion',
    changes: [deletion, original],
    expected: deletion,
  },
  { rule: 'a later edit undoes a deletion', changes: [deletion, laterEdit], expected: laterEdit },
])('$rule', ({ changes, expected }) => {
  it('across two pushes', async () => {
    const device = await createDevice();

    for (const change of changes) await device.pushChanges([change]);

    expect(await device.pullChanges()).toEqual([expected]);
  });

  it('within one push', async () => {
    const device = await createDevice();

    await device.pushChanges(changes);

    expect(await device.pullChanges()).toEqual([expected]);
  });
});

describe('POST /sync/push', () => {
  it('acknowledges a repeated push without a new version', async () => {
    const device = await createDevice();
    await device.pushChanges([original]);
    const { cursor } = await device.pullPage();

    const response = await device.pushChanges([original]);

    expect(response.statusCode).toBe(200);
    expect((await device.pullPage(cursor)).changes).toEqual([]);
  });

  it('acknowledges an empty batch', async () => {
    const device = await createDevice();

    expect((await device.pushChanges([])).statusCode).toBe(200);
  });

  it('stores no data with a tombstone', async () => {
    const device = await createDevice();

    await device.pushChanges([{ ...deletion, data: original.data }]);

    expect(await device.pullChanges()).toEqual([deletion]);
  });

  it('keeps records of different entities that share an id', async () => {
    const device = await createDevice();
    const changes = [original, { ...deletion, entity: 'workout' }];

    await device.pushChanges(changes);

    expect(await device.pullChanges()).toEqual(changes);
  });

  it("cannot change another user's record by its id", async () => {
    const owner = await createDevice();
    const otherUser = await createDevice();
    await owner.pushChanges([original]);

    await otherUser.pushChanges([deletion]);

    expect(await owner.pullChanges()).toEqual([original]);
  });

  it('loses no change when a later push is ready to commit before an earlier one', async () => {
    const device = await createDevice();
    const [slowChange, fastChange] = [buildLogChange(), buildLogChange()];
    const slowPush = { userId: device.user.id, changes: [slowChange] };
    const databaseUrl = server.testDatabase.url;

    const { fastPush, firstPage } = await runDuringUncommittedPush(
      databaseUrl,
      slowPush,
      async () => {
        const response = device.pushChanges([fastChange]);
        await Promise.race([response, waitForBlockedConnection(databaseUrl)]);
        return { fastPush: response, firstPage: await device.pullPage() };
      },
    );
    await fastPush;
    const secondPage = await device.pullPage(firstPage.cursor);

    expect([...firstPage.changes, ...secondPage.changes]).toEqual([slowChange, fastChange]);
  });
});
