import { describe, expect, it } from 'vitest';
import { formatDoses, formatWeights, parseText, readFixture } from './helpers';

describe('Shotsy CSV', () => {
  const result = parseText(readFixture('shotsy-2026-us.csv'));

  it('reads each shot, including two that share a row', () => {
    expect(formatDoses(result)).toEqual([
      '2026-03-01T20:40 tirzepatide 2.5 mg',
      '2026-03-08T08:05 tirzepatide 2.5 mg',
      '2026-03-08T21:10 tirzepatide 1.25 mg',
    ]);
  });

  it('assigns each site and note to its own shot', () => {
    expect(result.doses).toMatchObject([
      { site: 'thighL', note: 'first, no sting' },
      { site: 'armR', note: '' },
      { site: 'abdomenMid', siteZone: 'lower', note: 'split' },
    ]);
  });

  it('reads weights in the unit of their header', () => {
    expect(formatWeights(result)).toEqual(['2026-03-01T20:40 96.34', '2026-03-08T08:05 95.25']);
  });

  it('reads a symptom column into a check-in without ratings', () => {
    expect(result.checkIns).toMatchObject([
      { date: '2026-03-02', mood: null, sideEffects: ['nausea'], note: 'queasy' },
    ]);
  });

  it('lists only the ignored columns that contain a value', () => {
    const ignoredColumns = result.columns.filter(({ role }) => role === 'ignored');

    expect(ignoredColumns).toMatchObject([{ header: 'Pain Level' }]);
  });

  it('reads the UK layout, with shots joined by a bar', () => {
    const text = 'Date,Jab,Time\n2026-03-08,Mounjaro® 2.5mg | BPC-157 250mcg,08:05 | 21:10';

    expect(formatDoses(parseText(text))).toEqual([
      '2026-03-08T08:05 tirzepatide 2.5 mg',
      '2026-03-08T21:10 bpc-157 250 mcg',
    ]);
  });
});

describe('Shotsy CSV with a level column', () => {
  const result = parseText(readFixture('shotsy-2025-level-layout.csv'));

  it('reads neither a level nor an untaken shot as a dose', () => {
    expect(formatDoses(result)).toEqual(['2025-04-05T19:20 semaglutide 0.25 mg']);
  });

  it('reads the weight', () => {
    expect(formatWeights(result)).toEqual(['2025-04-05T19:20 91.26']);
  });

  it('counts the untaken shot and reads nothing else from its row', () => {
    expect(result).toMatchObject({ untakenDoseCount: 1, checkIns: [], rowErrors: [] });
  });
});

describe('Shotsy JSON', () => {
  const text = readFixture('shotsy-v2.shotsyjson');

  it('reads the taken shot at its own time', () => {
    expect(formatDoses(parseText(text))).toEqual(['2026-03-02T10:00 tirzepatide 2.5 mg']);
  });

  it('reads the weight at its own time', () => {
    expect(formatWeights(parseText(text))).toEqual(['2026-03-02T08:10 91.30']);
  });

  it('reads a side effect that both lists contain once', () => {
    expect(parseText(text).checkIns).toMatchObject([
      { date: '2026-03-02', sideEffects: ['fatigue'] },
    ]);
  });

  it('treats a shot without `taken` as taken', () => {
    expect(parseText(text.replace('"taken": false,', '')).doses).toHaveLength(2);
  });

  it('reads 1.125 as a decimal in a locale with a decimal comma', () => {
    const result = parseText(text.replace('2.5', '1.125').replace('91.3', '91'), { locale: 'de' });

    expect(result.doses).toMatchObject([{ amount: 1.125 }]);
  });

  it('keeps a tablet apart from the injected compound', () => {
    const result = parseText(text.replace('"injection"', '"pill"'));

    expect(result.doses).toMatchObject([{ compoundId: null, compoundName: 'Mounjaro (pill)' }]);
  });

  it('reports a shot without a strength and reads the other entries', () => {
    const result = parseText(text.replace('2.5', 'null'));

    expect(result.rowErrors).toEqual([{ line: 1, code: 'missingAmount', value: '' }]);
    expect(result.weights).toHaveLength(1);
  });
});

describe('a spreadsheet', () => {
  const result = parseText(readFixture('spreadsheet.csv'));

  it('reads brand names, day-first dates and decimal commas below a title', () => {
    expect(formatDoses(result)).toEqual([
      '2026-10-05T12:00 semaglutide 0.25 mg',
      '2026-10-19T12:00 bpc-157 500 mcg',
    ]);
  });

  it('marks the doses that were given the default time', () => {
    expect(result.doses).toMatchObject([{ hasTime: false }, { hasTime: false }]);
  });

  it('keeps a site without a side in the note', () => {
    expect(result.doses[1]).toMatchObject({ site: 'other', note: 'Belly\nstung; fine later' });
  });

  it('reports the row without an amount by its line', () => {
    expect(result.rowErrors).toEqual([{ line: 7, code: 'missingAmount', value: '' }]);
  });

  it('creates no check-in from the note of that row', () => {
    expect(result.checkIns).toEqual([]);
  });
});

describe('weight exports', () => {
  it.each([
    ['withings.csv', ['2026-03-03T07:41 90.85', '2026-03-02T07:05 91.30']],
    ['renpho-health.csv', ['2026-03-02T07:05 91.30']],
    ['libra.csv', ['2026-04-06T08:10 92.26', '2026-04-07T08:20 91.99']],
  ])('reads %s', (fileName, expectedWeights) => {
    const result = parseText(readFixture(fileName));

    expect(formatWeights(result)).toEqual(expectedWeights);
    expect(result).toMatchObject({ doses: [], checkIns: [], rowErrors: [] });
  });

  it('reads an openScale 2 file in kilograms', () => {
    const text =
      'caliper1,comment,dateTime,fat,visceralFat,weight\n0.0,,2026-03-02 07:05,30.1,0.0,91.3';

    expect(formatWeights(parseText(text))).toEqual(['2026-03-02T07:05 91.30']);
  });

  it.each(['fitbit.csv', 'openscale-v3.csv'])('asks for the unit, which %s omits', (fileName) => {
    expect(parseText(readFixture(fileName)).questions).toEqual([
      { kind: 'weightUnit', example: '91.3' },
    ]);
  });

  it.each([
    ['fitbit.csv', ['2026-03-02T12:00 91.30', '2026-03-16T12:00 90.10']],
    ['openscale-v3.csv', ['2026-03-02T07:05 91.30', '2026-03-03T08:30 90.90']],
  ])('reads %s in the answered unit', (fileName, expectedWeights) => {
    const result = parseText(readFixture(fileName), { answers: { weightUnit: 'kg' } });

    expect(formatWeights(result)).toEqual(expectedWeights);
  });
});
