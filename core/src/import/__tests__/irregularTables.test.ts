import { describe, expect, it } from 'vitest';
import { formatDoses, parseLines } from './helpers';

describe('an AM/PM column', () => {
  it.each([
    ['8:30,PM', '20:30'],
    ['12:10,am', '00:10'],
    ['8,p.m.', '20:00'],
    ['20:30,PM', '20:30'],
  ])('makes %s the time %s', (cells, expectedTime) => {
    const result = parseLines(['Date,Time,AM/PM,Shot', `2026-03-16,${cells},Ozempic 1 mg`]);

    expect(formatDoses(result)).toEqual([`2026-03-16T${expectedTime} semaglutide 1 mg`]);
  });

  it('is listed as not imported when there is no time column', () => {
    const { columns } = parseLines(['Date,AM/PM,Shot', '2026-03-16,PM,Ozempic 1 mg']);

    expect(columns[1]?.role).toBe('ignored');
  });
});

describe('a column per compound', () => {
  const lines = [
    'Date,Tirzepatide (mg),BPC-157 (mcg),Units',
    '2026-03-16,2.5,,25',
    '2026-03-17,,250,10',
  ];

  it('is asked about beside a column of syringe units', () => {
    expect(parseLines(lines).questions).toEqual([
      { kind: 'columns', problem: 'repeatedRole', role: 'amount' },
    ]);
  });

  it('gives each dose its compound once the syringe units are ignored', () => {
    const result = parseLines(lines, { answers: { columnRoles: { 3: 'ignored' } } });

    expect(formatDoses(result)).toEqual([
      '2026-03-16T12:00 tirzepatide 2.5 mg',
      '2026-03-17T12:00 bpc-157 250 mcg',
    ]);
  });

  it.each(['0.00', '0 mg'])('reads %s as no dose', (text) => {
    expect(parseLines(['Date,Tirzepatide (mg)', `2026-03-16,${text}`])).toMatchObject({
      doses: [],
      rowErrors: [],
    });
  });

  it('is a level beside an unknown header that has catalog and other names', () => {
    const result = parseLines([
      'Date,Mounjaro (mg),Prik',
      '2026-03-16,1.9,Mounjaro 2.5 mg',
      '2026-03-17,2.2,Glow 1 mg',
    ]);

    expect(formatDoses(result)).toEqual([
      '2026-03-16T12:00 tirzepatide 2.5 mg',
      '2026-03-17T12:00 Glow 1 mg',
    ]);
  });
});

describe('the amount', () => {
  it.each([
    ['Injection (mg)', '0.5'],
    ['Shot', '0.5 mg'],
  ])('is found under %s', (header, text) => {
    const result = parseLines([`Date,Drug,${header}`, `2026-03-16,Ozempic,${text}`]);

    expect(formatDoses(result)).toEqual(['2026-03-16T12:00 semaglutide 0.5 mg']);
  });

  it('is what was drawn, not the size of the vial', () => {
    const result = parseLines(['Date,Peptide,Drawn', '2026-03-16,Tirzepatide 30mg,25 units']);

    expect(result.doses).toMatchObject([{ amount: 25, unit: 'units' }]);
  });

  it('is not two doses when a cell has it in two units', () => {
    const result = parseLines(['Date,Drug,Dose', '2026-03-16,Tirzepatide,2.5 mg | 25 units']);

    expect(result).toMatchObject({ doses: [], rowErrors: [{ line: 2, code: 'invalidAmount' }] });
  });

  it.each(['7,5', '7,5 mg'])('is a row error when the unquoted %s runs into the note', (value) => {
    const result = parseLines(['Date,Drug,Dose (mg),Notes', `2026-03-16,Mounjaro,${value}`]);

    expect(result).toMatchObject({
      doses: [],
      rowErrors: [{ line: 2, code: 'splitNumber', value }],
    });
  });

  it('is read beside a note of syringe units', () => {
    const result = parseLines(['Date,Drug,Dose (mg),Notes', '2026-03-16,Mounjaro,5,25 units']);

    expect(result.doses).toMatchObject([{ amount: 5, note: '25 units' }]);
  });

  it('is two doses when each has its own time', () => {
    const result = parseLines([
      'Date,Time,Drug,Dose',
      '2026-03-16,08:00 | 20:00,BPC-157,250 mcg | 300 mcg',
    ]);

    expect(formatDoses(result)).toEqual([
      '2026-03-16T08:00 bpc-157 250 mcg',
      '2026-03-16T20:00 bpc-157 300 mcg',
    ]);
  });
});

describe('the status of a dose', () => {
  it.each(['Notes', 'Site'])('is asked when its %s cell is just "skipped"', (header) => {
    const result = parseLines([
      `Date,Shot,${header}`,
      '2026-03-09,Ozempic 1 mg,',
      '2026-03-16,Ozempic 1 mg,Skipped',
    ]);

    expect(result.questions).toEqual([{ kind: 'blankStatus', doseCount: 1 }]);
  });

  it('is a row error when a Missed cell is neither yes nor no', () => {
    const result = parseLines(['Date,Shot,Missed', '2026-03-16,Ozempic 1 mg,taken late']);

    expect(result.rowErrors).toEqual([{ line: 2, code: 'unknownStatus', value: 'taken late' }]);
  });
});

describe('text with a special meaning', () => {
  it('reports the rows between an unclosed quote and an inch mark', () => {
    const result = parseLines([
      'Date,Shot,Notes',
      '2026-03-02,Ozempic 1 mg,"stung',
      '2026-03-09,Ozempic 1 mg,',
      '2026-03-16,Ozempic 1 mg,needle 5/16"',
    ]);

    expect(result.rowErrors).toEqual([{ line: 2, code: 'unclosedQuote', value: '4' }]);
  });

  it.each(['constructor', '__proto__'])('reads %s as an ordinary name', (name) => {
    const result = parseLines([`Date,Drug,Dose,${name}`, `2026-03-16,${name},1 mg,1`]);

    expect(formatDoses(result)).toEqual([`2026-03-16T12:00 ${name} 1 mg`]);
  });
});
