import {
  createDeletion,
  createSettingWrite,
  createUpsert,
  ENTITIES,
} from '@halflight/core/records';
import { convertToWrites } from '@halflight/dev/testing/diaryBuilders';
import { buildRoundTripDiary } from '@halflight/dev/testing/exportBuilders';
import { createTestStore } from '@halflight/dev/testing/localStore';
import { buildDoseLog, buildWorkout } from '@halflight/dev/testing/recordBuilders';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { findRecord, listRecords, readDiarySnapshot } from '../recordRepository';
import { outbox, tombstones } from '../schema/deviceTables';
import { createUndoWrites } from '../undoWrites';
import { writeRecords } from '../writeRecords';

const log = buildDoseLog();
let store;

beforeEach(async () => {
  store = await createTestStore();
});

describe('writeRecords', () => {
  it('round-trips a record of every entity', () => {
    const diary = buildRoundTripDiary();

    writeRecords(store, convertToWrites(diary), 1);

    expect(ENTITIES.filter((entity) => diary[entity].length === 0)).toEqual([]);
    expect(readDiarySnapshot(store.database)).toEqual(diary);
  });

  it('keeps one outbox entry per record, at its latest version', () => {
    writeRecords(store, [createUpsert('doseLog', log)], 100);
    writeRecords(store, [createUpsert('doseLog', { ...log, amount: 1 })], 200);

    expect(store.database.select().from(outbox).all()).toEqual([
      { entity: 'doseLog', id: log.id, updatedAt: 200, failureMessage: null },
    ]);
  });

  it('advances updatedAt when the clock is behind the edited version', () => {
    writeRecords(store, [createUpsert('doseLog', log)], 500);
    writeRecords(store, [createUpsert('doseLog', log)], 100);

    expect(findRecord(store.database, 'doseLog', log.id).updatedAt).toBe(501);
  });

  it('replaces a deleted record with a tombstone', () => {
    writeRecords(store, [createUpsert('doseLog', log)], 100);
    writeRecords(store, [createDeletion('doseLog', log.id)], 200);

    expect(listRecords(store.database, 'doseLog')).toEqual([]);
    expect(store.database.select().from(tombstones).all()).toEqual([
      { entity: 'doseLog', id: log.id, updatedAt: 200 },
    ]);
  });

  it('restores a deleted record with a version later than its tombstone', () => {
    writeRecords(store, [createDeletion('doseLog', log.id)], 500);
    writeRecords(store, [createUpsert('doseLog', log)], 100);

    expect(findRecord(store.database, 'doseLog', log.id).updatedAt).toBe(501);
    expect(store.database.select().from(tombstones).all()).toEqual([]);
  });

  it('writes nothing when one record is invalid', () => {
    const writes = [
      createUpsert('doseLog', log),
      createUpsert('workout', buildWorkout({ minutes: 0 })),
    ];

    expect(() => writeRecords(store, writes, 100)).toThrow(/Invalid workout record .*minutes/);
    expect(listRecords(store.database, 'doseLog')).toEqual([]);
  });

  it('rolls the record back when its outbox entry cannot be stored', () => {
    store.database.run('drop table outbox');

    expect(() => writeRecords(store, [createUpsert('doseLog', log)], 100)).toThrow(/outbox/);
    expect(listRecords(store.database, 'doseLog')).toEqual([]);
  });

  it('notifies subscribers of the changed tables', () => {
    const listener = vi.fn();
    store.subscribe(listener);

    writeRecords(store, [createSettingWrite('weightUnit', 'lb')], 100);

    expect(listener).toHaveBeenCalledExactlyOnceWith({
      origin: 'user',
      tableNames: ['setting', 'outbox'],
    });
  });
});

describe('createUndoWrites', () => {
  it('restores a record that the writes delete', () => {
    writeRecords(store, [createUpsert('doseLog', log)], 100);

    expect(createUndoWrites(store.database, [createDeletion('doseLog', log.id)])).toEqual([
      createUpsert('doseLog', log),
    ]);
  });

  it('deletes a record that the writes create', () => {
    expect(createUndoWrites(store.database, [createUpsert('doseLog', log)])).toEqual([
      createDeletion('doseLog', log.id),
    ]);
  });
});
