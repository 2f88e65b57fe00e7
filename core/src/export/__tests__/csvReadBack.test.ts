import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { buildCompleteDiary } from '@halflight/dev/testing/exportBuilders';
import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildWeightEntry,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { COMPOUND_CATALOG } from '../../compounds';
import { parseImportFile } from '../../import';
import { COMMON_SIDE_EFFECTS, INJECTION_SITES } from '../../records';
import { exportCsvText } from './helpers';

const IMPORT_OPTIONS = { locale: 'de', timeZone: 'Asia/Tokyo' };

describe('importing an exported CSV file', () => {
  it('reads back every value of a dose', async () => {
    const values = {
      compoundId: 'exenatide',
      amount: 12.5,
      unit: 'units',
      equivalentMg: 1.125,
      takenAt: Date.parse('2027-01-04T08:00:15Z'),
      utcOffsetMinutes: -300,
      site: 'abdomenR',
      siteZone: 'upper',
      isExtra: true,
      note: '- "stung", a little\nfine | later ✓',
    } as const;
    const text = await exportCsvText(buildDiary({ doseLog: [buildDoseLog(values)] }), 'doseLogs');

    expect(parseImportFile(text, IMPORT_OPTIONS).doses).toMatchObject([values]);
  });

  it('reads back every site', async () => {
    const doseLog = INJECTION_SITES.map((site) => buildDoseLog({ site }));
    const text = await exportCsvText(buildDiary({ doseLog }), 'doseLogs');

    expect(parseImportFile(text, IMPORT_OPTIONS).doses).toMatchObject(
      INJECTION_SITES.map((site) => ({ site, note: '' })),
    );
  });

  it('reads back every bundled compound', async () => {
    const values = COMPOUND_CATALOG.map(({ id }) => ({ compoundId: id }));
    const text = await exportCsvText(buildDiary({ doseLog: values.map(buildDoseLog) }), 'doseLogs');

    expect(parseImportFile(text, IMPORT_OPTIONS).doses).toMatchObject(values);
  });

  it.each(['Glow 70 mg', 'Tirz 10 mg/mL', 'BPC | TB', '5'])(
    'reads back the compound name %j unchanged',
    async (name) => {
      const compound = buildCompound({ name });
      const diary = buildDiary({
        compound: [compound],
        doseLog: [buildDoseLog({ compoundId: compound.id })],
      });

      const { doses } = parseImportFile(await exportCsvText(diary, 'doseLogs'), IMPORT_OPTIONS);

      expect(doses).toMatchObject([{ compoundName: name, amount: 0.5 }]);
    },
  );

  it('reads back a weight', async () => {
    const values = {
      valueKg: 81.6466266,
      measuredAt: Date.parse('2027-01-04T00:00Z'),
      utcOffsetMinutes: 0,
    };
    const text = await exportCsvText(
      buildDiary({ weightEntry: [buildWeightEntry(values)] }),
      'weightEntries',
    );

    expect(parseImportFile(text, IMPORT_OPTIONS).weights).toMatchObject([values]);
  });

  it('reads back a check-in', async () => {
    const { id, ...values } = buildCheckIn({
      mood: null,
      sideEffects: [...COMMON_SIDE_EFFECTS, 'dry mouth'],
      note: "'=quoted",
    });
    const text = await exportCsvText(buildDiary({ checkIn: [{ id, ...values }] }), 'checkIns');

    expect(parseImportFile(text, IMPORT_OPTIONS).checkIns).toMatchObject([values]);
  });

  it.each(['scheduledDoses', 'stages', 'supplies', 'workouts'] as const)(
    'refuses %s, whose rows are not doses',
    async (tableName) => {
      const text = await exportCsvText(buildCompleteDiary(), tableName);

      expect(parseImportFile(text, IMPORT_OPTIONS).refusal).toBe('unsupportedExportTable');
    },
  );
});
