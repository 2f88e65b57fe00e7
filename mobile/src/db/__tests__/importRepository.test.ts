import { createDeletion, createUpsert } from '@halflight/core/records';
import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { buildCompleteDiary } from '@halflight/dev/testing/exportBuilders';
import { createTestStore } from '@halflight/dev/testing/localStore';
import {
  buildCompound,
  buildDoseLog,
  buildWeightEntry,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { commitImport, undoImport } from '../importRepository';
import type { LocalStore } from '../localStore';
import { listRecords, readDiarySnapshot } from '../recordRepository';
import { writeRecords } from '../writeRecords';
import {
  BACKUP_EDITED_AT,
  createStoreWith,
  exportJson,
  importText,
  NOW,
  planText,
} from './importHelpers';

const TABLE_TEXT = 'Date,Shot,Weight (kg),Nausea\n2027-01-04,Glow blend 1 mg,90,2';
const log = buildDoseLog({ amount: 0.5 });

function listAmounts({ database }: LocalStore): number[] {
  return listRecords(database, 'doseLog').map(({ amount }) => amount);
}

async function exportLog(amount: number, editedAt: number): Promise<string> {
  return exportJson(await createStoreWith({ doseLog: [{ ...log, amount }] }, editedAt));
}

describe('importing a table', () => {
  it('adds nothing the second time', async () => {
    const store = await createTestStore();
    importText(store, TABLE_TEXT);

    expect(planText(store, TABLE_TEXT).writes).toEqual([]);
  });

  it('stores nothing when one write fails', async () => {
    const store = await createTestStore();
    store.database.run(
      "create trigger fail before insert on check_ins begin select raise(abort, 'disk full'); end",
    );

    expect(() => importText(store, TABLE_TEXT)).toThrow('disk full');
    expect(readDiarySnapshot(store.database)).toEqual(buildDiary());
  });

  it('is undone without touching the other records', async () => {
    const store = await createStoreWith({ doseLog: [log] });
    const diaryBefore = readDiarySnapshot(store.database);

    undoImport(store, importText(store, TABLE_TEXT), NOW);

    expect(readDiarySnapshot(store.database)).toEqual(diaryBefore);
  });

  it('can be repeated after an undo', async () => {
    const store = await createTestStore();
    undoImport(store, importText(store, TABLE_TEXT), NOW);

    const entities = planText(store, TABLE_TEXT).writes.map(({ entity }) => entity);

    expect(entities).toEqual(['compound', 'doseLog', 'weightEntry', 'checkIn']);
  });

  it('keeps a log that was edited before the undo, and its compound', async () => {
    const store = await createTestStore();
    const receipt = importText(store, TABLE_TEXT);
    const edits = listRecords(store.database, 'doseLog').map((record) =>
      createUpsert('doseLog', { ...record, amount: 2 }),
    );
    writeRecords(store, edits, NOW);

    undoImport(store, receipt, NOW);

    expect(readDiarySnapshot(store.database)).toMatchObject({
      doseLog: [{ amount: 2 }],
      compound: [{ name: 'Glow blend' }],
      weightEntry: [],
    });
  });
});

describe('restoring a backup', () => {
  it.each([
    ['keeps a newer edit', BACKUP_EDITED_AT + 1, 1],
    ['replaces an older version', BACKUP_EDITED_AT - 1, 0.5],
  ])('%s', async (_, editedAt, expectedAmount) => {
    const store = await createStoreWith({ doseLog: [{ ...log, amount: 1 }] }, editedAt);

    importText(store, await exportLog(0.5, BACKUP_EDITED_AT));

    expect(listAmounts(store)).toEqual([expectedAmount]);
  });

  it('keeps the timestamp of the backup, so that a later edit on another device wins', async () => {
    const store = await createTestStore();

    importText(store, await exportLog(0.5, BACKUP_EDITED_AT));

    expect(listRecords(store.database, 'doseLog')).toMatchObject([{ updatedAt: BACKUP_EDITED_AT }]);
  });

  it('restores a record that was deleted after the backup only on request', async () => {
    const store = await createStoreWith({ doseLog: [log] });
    const backup = exportJson(store);
    writeRecords(store, [createDeletion('doseLog', log.id)], NOW);

    const plan = planText(store, backup);
    expect(plan.writes).toEqual([]);

    commitImport(store, plan.deletedRecordWrites, NOW);
    expect(listAmounts(store)).toEqual([0.5]);
  });

  it('treats a dose and a weight that exist under other ids as duplicates', async () => {
    const source = await createStoreWith({
      doseLog: [buildDoseLog()],
      weightEntry: [buildWeightEntry()],
    });
    const store = await createStoreWith({
      doseLog: [buildDoseLog()],
      weightEntry: [buildWeightEntry()],
    });

    expect(planText(store, exportJson(source))).toMatchObject({
      writes: [],
      duplicateWrites: [{ entity: 'doseLog' }, { entity: 'weightEntry' }],
    });
  });

  it('treats a deleted dose that was entered again as a duplicate', async () => {
    const store = await createStoreWith({ doseLog: [log] });
    const backup = exportJson(store);
    writeRecords(
      store,
      [createDeletion('doseLog', log.id), createUpsert('doseLog', buildDoseLog())],
      NOW,
    );

    expect(planText(store, backup)).toMatchObject({
      deletedRecordWrites: [],
      duplicateWrites: [{ id: log.id, data: { isExtra: true } }],
    });
  });

  it('treats a dose of an own compound that was created again as a duplicate', async () => {
    function createStoreWithOwnCompound(): Promise<LocalStore> {
      const compound = buildCompound({ name: 'Glow blend' });
      return createStoreWith({
        compound: [compound],
        doseLog: [buildDoseLog({ compoundId: compound.id })],
      });
    }
    const backup = exportJson(await createStoreWithOwnCompound());

    const plan = planText(await createStoreWithOwnCompound(), backup);

    expect(plan.duplicateWrites).toMatchObject([{ entity: 'doseLog' }]);
  });

  it('adds nothing to the diary that it was made from', async () => {
    const store = await createStoreWith(buildCompleteDiary());

    expect(planText(store, exportJson(store))).toMatchObject({
      writes: [],
      duplicateWrites: [],
      newerEditCount: 0,
    });
  });

  it('can be repeated after each undo, despite the tombstones', async () => {
    const backup = exportJson(await createStoreWith(buildCompleteDiary()));
    const store = await createTestStore();
    const { writes } = planText(store, backup);

    undoImport(store, importText(store, backup), NOW);
    undoImport(store, importText(store, backup), NOW);

    expect(planText(store, backup).writes).toEqual(writes);
  });

  it('can be undone and repeated where it replaced an older version', async () => {
    const backup = await exportLog(0.5, BACKUP_EDITED_AT);
    const store = await createStoreWith(
      { doseLog: [{ ...log, amount: 1 }] },
      BACKUP_EDITED_AT - 10,
    );

    undoImport(store, importText(store, backup), NOW);
    expect(listAmounts(store)).toEqual([1]);

    importText(store, backup);
    expect(listAmounts(store)).toEqual([0.5]);
  });

  it('still protects a reverted record from an older backup', async () => {
    const store = await createStoreWith(
      { doseLog: [{ ...log, amount: 1 }] },
      BACKUP_EDITED_AT - 10,
    );
    undoImport(store, importText(store, await exportLog(0.5, BACKUP_EDITED_AT)), NOW);

    importText(store, await exportLog(0.25, BACKUP_EDITED_AT - 20));

    expect(listAmounts(store)).toEqual([1]);
  });
});
