import { randomUUID } from 'node:crypto';
import { indexById } from '@halflight/core/collections';
import {
  createDeletion,
  createSettingWrite,
  createUpsert,
  type RecordWrite,
} from '@halflight/core/records';
import { MS_PER_DAY } from '@halflight/core/time';
import fc from 'fast-check';
import { expect } from 'vitest';
import * as z from 'zod';
import { buildCheckIn, buildDoseLog, buildSupply } from '../../testing/recordBuilders';
import type { TestServer } from '../../testing/server';
import { createSignedInDevice } from '../../testing/signInDevice';
import { createDeviceDriver } from './deviceDriver';
import { it } from './fixtures';
import {
  createModelDriver,
  NETWORK_FAULTS,
  type DeviceDriver,
  type ModelRows,
  type NetworkFault,
} from './syncModel';

const { SYNC_SCENARIO_COUNT } = z
  .object({ SYNC_SCENARIO_COUNT: z.coerce.number().int().positive().default(20) })
  .parse(process.env);
const TIMEOUT_PER_SCENARIO_MS = 10_000;
const START_INSTANT = Date.parse('2027-01-04T08:00Z');
const DEVICE_INDEXES = [0, 1, 2];

type Operation = { deviceIndex: number } & (
  | { type: 'write'; write: RecordWrite; clockSkewMs: number }
  | { type: 'setOnline'; isOnline: boolean }
  | { type: 'restart' }
  | { type: 'sync'; fault: NetworkFault; operationsDuringPush: Operation[] }
);

const ratingArbitrary = fc.integer({ min: 1, max: 5 });
const upsertArbitrary: fc.Arbitrary<RecordWrite> = fc.oneof(
  fc
    .record({
      id: fc.constantFrom('log-a', 'log-b'),
      amount: fc.integer({ min: 1, max: 1000 }),
      supplyId: fc.constantFrom(null, 'supply'),
    })
    .map((fields) => createUpsert('doseLog', buildDoseLog(fields))),
  fc
    .record({ mood: ratingArbitrary, energy: ratingArbitrary })
    .map((fields) => createUpsert('checkIn', buildCheckIn(fields))),
  fc
    .record({ id: fc.constant('supply'), totalAmount: fc.integer({ min: 1, max: 10 }) })
    .map((fields) => createUpsert('supply', buildSupply(fields))),
  fc.integer({ min: 100, max: 250 }).map((heightCm) => createSettingWrite('heightCm', heightCm)),
);
const deletionArbitrary = upsertArbitrary.map(({ entity, id }) => createDeletion(entity, id));

/** `depth` limits how deeply operations nest inside pushes. */
function createOperationArbitrary(depth: number): fc.Arbitrary<Operation> {
  const deviceIndex = fc.constantFrom(...DEVICE_INDEXES);
  const write = fc.record({
    type: fc.constant('write'),
    deviceIndex,
    write: fc.oneof({ arbitrary: upsertArbitrary, weight: 3 }, deletionArbitrary),
    clockSkewMs: fc.constantFrom(0, -1, 1, -MS_PER_DAY, MS_PER_DAY),
  });
  const sync = fc.record({
    type: fc.constant('sync'),
    deviceIndex,
    fault: fc.constantFrom('none', ...NETWORK_FAULTS),
    operationsDuringPush:
      depth === 0
        ? fc.constant([])
        : fc.array(createOperationArbitrary(depth - 1), { maxLength: 4 }),
  });
  return fc.oneof(
    { arbitrary: write, weight: 6 },
    { arbitrary: sync, weight: 6 },
    fc.record({ type: fc.constant('setOnline'), deviceIndex, isOnline: fc.boolean() }),
    fc.record({ type: fc.constant('restart'), deviceIndex }),
  );
}

async function applyOperation(
  drivers: DeviceDriver[],
  operation: Operation,
  now: number,
): Promise<void> {
  const driver = drivers[operation.deviceIndex];
  switch (operation.type) {
    case 'write':
      return driver?.writeRecord(operation.write, now + operation.clockSkewMs);
    case 'setOnline':
      return driver?.setOnline(operation.isOnline);
    case 'restart':
      return driver?.restartApp();
    case 'sync':
      return driver?.runSync(operation.fault, async () => {
        for (const nested of operation.operationsDuringPush) {
          // The pushing device can only write, because its next sync would wait for this one.
          const isPossible =
            nested.deviceIndex !== operation.deviceIndex || nested.type === 'write';
          if (isPossible) await applyOperation(drivers, nested, now);
        }
      });
  }
}

const RECOVERY_OPERATIONS = [...DEVICE_INDEXES, ...DEVICE_INDEXES].flatMap(
  (deviceIndex): Operation[] => [
    { type: 'setOnline', deviceIndex, isOnline: true },
    { type: 'sync', deviceIndex, fault: 'none', operationsDuringPush: [] },
  ],
);

async function runScenario(server: TestServer, operations: Operation[]): Promise<void> {
  const subject = randomUUID();
  const expectedRows: ModelRows = new Map();
  const models = DEVICE_INDEXES.map(() => createModelDriver(expectedRows));
  const devices = await Promise.all(
    DEVICE_INDEXES.map(async () => createDeviceDriver(await createSignedInDevice(server, subject))),
  );

  for (const [stepIndex, operation] of [...operations, ...RECOVERY_OPERATIONS].entries()) {
    await applyOperation(models, operation, START_INSTANT + stepIndex);
    await applyOperation(devices, operation, START_INSTANT + stepIndex);
    expect(devices.map((device) => device.readSnapshot())).toEqual(
      models.map((model) => model.readSnapshot()),
    );
  }

  const { sessionToken } = await server.signIn(subject);
  expect(indexById(await server.pullAllChanges(sessionToken))).toEqual(expectedRows);
  for (const device of devices) {
    expect(device.readSnapshot()).toEqual({ rows: expectedRows, outboxIds: new Set() });
  }
}

it(
  'three devices match the model after every random operation, and converge',
  { timeout: SYNC_SCENARIO_COUNT * TIMEOUT_PER_SCENARIO_MS },
  async ({ server }) => {
    const scenarioArbitrary = fc.array(createOperationArbitrary(1), { maxLength: 60, size: 'max' });

    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, (operations) => runScenario(server, operations)),
      { seed: 2027, numRuns: SYNC_SCENARIO_COUNT },
    );
  },
);
