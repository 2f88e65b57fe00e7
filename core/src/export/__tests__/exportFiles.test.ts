import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { buildCompleteDiary, buildExportSource } from '@halflight/dev/testing/exportBuilders';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { ENTITIES, ENTITY_SCHEMAS, type DiarySnapshot } from '../../records';
import { createJsonExport } from '../exportFiles';
import { TABLE_NAME_BY_ENTITY, type TableName } from '../tables';
import { CLOCK, exportCsvText } from './helpers';

const completeDiary = buildCompleteDiary();

async function exportCsvRows(
  diary: DiarySnapshot,
  tableName: TableName,
): Promise<Record<string, string>[]> {
  const text = await exportCsvText(diary, tableName);
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

describe('createJsonExport', () => {
  const file = createJsonExport(buildExportSource(completeDiary), CLOCK);
  const json = JSON.parse(file.content);

  it('names the file after the local date', () => {
    expect(file.fileName).toBe('halflight-2027-01-20.json');
  });

  it('has the format version', () => {
    expect(json.formatVersion).toBe(1);
  });

  it('has the user with their preferences', () => {
    expect(json.user).toMatchObject({
      id: 'user',
      weightUnit: 'lb',
      analyticsOn: false,
      lockOn: false,
    });
  });

  it('has the entitlement', () => {
    expect(json.entitlement).toMatchObject({ isPro: false });
  });

  it.each(ENTITIES)('contains every field of entity %s', (entity) => {
    expect(json[TABLE_NAME_BY_ENTITY[entity]]).toContainEqual(
      expect.objectContaining(completeDiary[entity][0]),
    );
  });

  it('lists the stages of each revision in order', () => {
    expect(json.stages).toMatchObject([
      { order: 1, amount: 0.25, unit: 'mg' },
      { order: 2, weekdays: [1, 4] },
    ]);
  });

  it('lists scheduled doses with their status from the start of the protocol', () => {
    expect(json.scheduledDoses.slice(0, 4)).toMatchObject([
      { status: 'taken', doseLogId: completeDiary.doseLog[0]?.id },
      { status: 'skipped' },
      { status: 'missed' },
      { status: 'upcoming' },
    ]);
  });

  it('lists scheduled doses through 90 days ahead', () => {
    expect(json.scheduledDoses.at(-1).dueAt).toBe(Date.parse('2027-04-19T08:00-04:00'));
  });

  it('adds only the bundled compounds that are in use', () => {
    expect(json.compounds).toMatchObject([
      { name: 'Custom blend' },
      { name: 'Semaglutide', halfLifeHours: 168 },
    ]);
  });
});

describe('createCsvExport', () => {
  it.each(ENTITIES)('has a column for every field of entity %s', async (entity) => {
    const [row = {}] = await exportCsvRows(completeDiary, TABLE_NAME_BY_ENTITY[entity]);

    const fieldNames = ['id', 'updatedAt', ...Object.keys(ENTITY_SCHEMAS[entity].shape)];
    expect(Object.keys(row)).toEqual(expect.arrayContaining(fieldNames));
  });

  it('writes a byte order mark and the header for an empty table', async () => {
    expect(await exportCsvText(buildDiary(), 'weightEntries')).toBe(
      '\uFEFF"measuredAt","valueKg","utcOffsetMinutes","id","updatedAt"\r\n',
    );
  });

  it.each([
    'protocolCompounds',
    'scheduleRevisions',
    'stages',
    'scheduledDoses',
    'doseLogs',
    'doseSkips',
  ] as const)('names the protocol and compound in %s', async (tableName) => {
    const [row] = await exportCsvRows(completeDiary, tableName);

    expect(row).toMatchObject({ protocolName: 'Weekly plan', compoundName: 'Semaglutide' });
  });

  it('writes a log at the UTC offset at which it was logged', async () => {
    const diary = buildDiary({ doseLog: [buildDoseLog({ utcOffsetMinutes: -210 })] });

    expect(await exportCsvRows(diary, 'doseLogs')).toMatchObject([
      { takenAt: '2027-01-04T04:30:00-03:30', utcOffsetMinutes: '-210' },
    ]);
  });

  it.each(['=1+1', '+1', '-1 kg', '@home', '=A1\nsecond line'])(
    'keeps the note %j as text',
    async (note) => {
      const diary = buildDiary({ doseLog: [buildDoseLog({ note })] });

      expect(await exportCsvRows(diary, 'doseLogs')).toMatchObject([{ note: `'${note}` }]);
    },
  );
});
