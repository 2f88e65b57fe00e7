import { describe, expect, it } from 'vitest';
import { formatDoses, formatWeights, parseLines } from './helpers';

describe('date order', () => {
  const lines = ['Date,Weight (kg)', '02/03/2026,91'];

  it('is asked, with both readings, when no date reveals it', () => {
    const options = [
      { order: 'dayFirst', date: '2026-03-02' },
      { order: 'monthFirst', date: '2026-02-03' },
    ];

    expect(parseLines(lines)).toMatchObject({
      questions: [{ kind: 'dateOrder', example: '02/03/2026', options }],
      weights: [],
    });
  });

  it('follows the answer', () => {
    const result = parseLines(lines, { answers: { dateOrder: 'monthFirst' } });

    expect(formatWeights(result)).toEqual(['2026-02-03T12:00 91.00']);
  });

  it('is taken from a later row, whatever the locale', () => {
    const result = parseLines([...lines, '02/16/2026,90'], { locale: 'de' });

    expect(formatWeights(result)).toEqual(['2026-02-03T12:00 91.00', '2026-02-16T12:00 90.00']);
  });

  it('is asked when the rows contradict each other', () => {
    const result = parseLines([...lines, '02/16/2026,90', '17/02/2026,90']);

    expect(result.questions).toMatchObject([{ kind: 'dateOrder' }]);
  });

  it('is asked when a two-digit year could be first or last', () => {
    const result = parseLines(['Date,Weight (kg)', '26-03-16,91']);

    expect(result.questions).toMatchObject([
      { options: [{ date: '2016-03-26' }, { date: '2026-03-16' }] },
    ]);
  });
});

describe('a number that could be grouped thousands', () => {
  function parseAmounts(amounts: string[], locale: string): ReturnType<typeof parseLines> {
    const rows = amounts.map((amount) => `2026-03-16;hCG;${amount}`);
    return parseLines(['Date;Drug;Dose (IU)', ...rows], { locale });
  }

  it.each([
    [['1,125'], 'en-US'],
    [['1.125'], 'de'],
    [['1,500'], 'de'],
    [['1.000'], 'en-US'],
    [['1,125', '0.5'], 'de'],
    [['1.000', '0.5'], 'de'],
    [['1,000', '0,5'], 'en-US'],
    [['1.125', '0.5', '0,5'], 'en-US'],
  ])('is asked for %j in %s', (amounts, locale) => {
    expect(parseAmounts(amounts, locale).questions).toMatchObject([
      { kind: 'decimalSeparator', example: amounts[0] },
    ]);
  });

  it.each([
    [['1.125'], 'en-US'],
    [['1,125'], 'de'],
    [['1,125', '0,5'], 'en-US'],
  ])('is a decimal for %j in %s', (amounts, locale) => {
    expect(parseAmounts(amounts, locale).doses[0]?.amount).toBe(1.125);
  });

  it.each([
    ['.', 1500],
    [',', 1.5],
  ] as const)('follows the answer "%s"', (decimalSeparator, amount) => {
    const result = parseLines(['Date;Shot', '2026-03-16;hCG 1,500 IU'], {
      answers: { decimalSeparator },
    });

    expect(result.doses).toMatchObject([{ amount }]);
  });
});

describe('dose unit', () => {
  const lines = ['Date,Drug,Dose', '2026-03-16,Ozempic,0.5', '2026-03-17,BPC-157,250'];

  it('is asked once per compound', () => {
    expect(parseLines(lines).questions).toEqual([
      { kind: 'doseUnit', compoundName: 'Semaglutide', example: '0.5' },
      { kind: 'doseUnit', compoundName: 'BPC-157', example: '250' },
    ]);
  });

  it('follows the answer for each compound', () => {
    const doseUnits = new Map([
      ['Semaglutide', 'mg'],
      ['BPC-157', 'mcg'],
    ] as const);

    expect(parseLines(lines, { answers: { doseUnits } }).doses).toMatchObject([
      { unit: 'mg' },
      { unit: 'mcg' },
    ]);
  });

  it('is taken from the cell before the header', () => {
    const result = parseLines(['Date,Drug,Dose (mg)', '2026-03-17,BPC-157,250 mcg']);

    expect(result.doses).toMatchObject([{ amount: 250, unit: 'mcg' }]);
  });
});

describe('compound', () => {
  const lines = ['Date,Dose', '2026-03-16,2.5 mg'];

  it('is asked when the file names none', () => {
    expect(parseLines(lines).questions).toEqual([{ kind: 'compound' }]);
  });

  it('follows the answer', () => {
    const result = parseLines(lines, { answers: { compoundName: 'Tirzepatide' } });

    expect(formatDoses(result)).toEqual(['2026-03-16T12:00 tirzepatide 2.5 mg']);
  });

  it('is a row error when the file names several', () => {
    const result = parseLines([
      'Date,Drug,Dose',
      '2026-03-16,Ozempic,1 mg',
      '2026-03-17,TB-500,2 mg',
      '2026-03-18,,2 mg',
    ]);

    expect(result.rowErrors).toMatchObject([{ line: 4, code: 'missingCompound' }]);
  });
});

describe('a blank cell in a checklist column', () => {
  const lines = ['Date,Shot,Done?', '2026-03-16,Ozempic 1 mg,x', '2026-03-23,Ozempic 1 mg,'];

  it('is asked about', () => {
    expect(parseLines(lines).questions).toEqual([{ kind: 'blankStatus', doseCount: 1 }]);
  });

  it.each([
    [true, 2],
    [false, 1],
  ])('follows the answer %s', (isBlankStatusTaken, expectedCount) => {
    expect(parseLines(lines, { answers: { isBlankStatusTaken } }).doses).toHaveLength(
      expectedCount,
    );
  });
});

describe('columns', () => {
  it.each([
    ['noDate', ['Week of,Weight (kg)', '2026-03-16,91']],
    ['noValues', ['Date,Scale', '2026-03-16,91']],
    ['noAmount', ['Date,Drug,How much', '2026-03-16,Ozempic,1 mg']],
    ['repeatedRole', ['Date,Drug,Dose (mg),Units', '2026-03-16,Ozempic,0.5,20']],
    ['repeatedRole', ['Date,Drug,Dose (mg),Actual dose (mg)', '2026-03-16,Ozempic,1,0.5']],
    ['repeatedRole', ['Date,Shot,,Weigh date,kg', '2026-03-16,Ozempic 1 mg,,2026-01-01,99']],
  ])('are asked about for the problem %s', (problem, lines) => {
    expect(parseLines(lines).questions).toMatchObject([{ kind: 'columns', problem }]);
  });

  it('follow the answered roles in a table without a header', () => {
    const result = parseLines(['2026-03-16;Ozempic;0,5 mg'], {
      answers: { columnRoles: { 0: 'date', 1: 'compound', 2: 'amount' } },
    });

    expect(formatDoses(result)).toEqual(['2026-03-16T12:00 semaglutide 0.5 mg']);
  });
});
