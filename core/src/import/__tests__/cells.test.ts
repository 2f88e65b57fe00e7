import { describe, expect, it } from 'vitest';
import { COMPOUND_CATALOG } from '../../compounds';
import { parseCompoundCell } from '../cells/compoundCell';
import { parseDateCell } from '../cells/dateCell';
import { parseQuantityCell, parseWeightCell } from '../cells/quantityCell';
import { parseSiteCell } from '../cells/siteCell';
import { parseTimeCell } from '../cells/timeCell';

describe('parseDateCell', () => {
  it.each([
    '2026-02-03',
    '2026/2/3',
    '2026.02.03',
    '20260203',
    '3 Feb 2026',
    '03-Feb-26',
    'Tuesday, February 3rd, 2026',
    'Feb 3, 2026 at 8:30 PM',
    'mar. 3 févr. 2026',
    '3 de fevereiro de 2026',
    '3 feb 2026 (mar)',
    'Di., 3. Feb. 2026',
    'the 3rd of February 2026',
    'Feb-03-26',
    '2026-Feb-03',
    '03Feb2026',
    '3 febbraio 2026 ore 20:30',
    '2026/02/03 9:41:00 PM GMT+1',
    '46056',
  ])('reads %s as February 3 in every order', (text) => {
    const date = '2026-02-03';

    expect(parseDateCell(text)?.dateByOrder).toEqual({
      dayFirst: date,
      monthFirst: date,
      yearFirst: date,
    });
  });

  it.each([
    '2026-02-30',
    '31/31/2026',
    'March 3',
    'March 16-22',
    '16-22 March',
    '16 March 10 pm',
    '16 mars 20h',
    'Week 2 March 16',
    '3/2',
    '3/2/202',
    '3 jui 2026',
    '2026-02-03 25:00',
    '2026-02-03 08:00 EST',
    '91.3',
  ])('rejects %s', (text) => {
    expect(parseDateCell(text)).toBeNull();
  });

  it('reads the fraction of a spreadsheet serial number as the time', () => {
    expect(parseDateCell('46056.75')?.time?.time).toBe('18:00');
  });

  it('keeps a UTC offset', () => {
    expect(parseDateCell('2026-02-03 20:30:15 -0330')?.time).toEqual({
      time: '20:30',
      remainderMs: 15_000,
      offset: -210,
    });
  });
});

describe('parseTimeCell', () => {
  it.each([
    ['8:30', '08:30'],
    ['8:30\u202FPM', '20:30'],
    ['8pm', '20:00'],
    ['12:15 AM', '00:15'],
    ['12:15 PM', '12:15'],
    ['20h', '20:00'],
    ['20:00 hs', '20:00'],
    ['12/30/1899 20:30:00', '20:30'],
  ])('reads %s as %s', (text, expectedTime) => {
    expect(parseTimeCell(text)?.time).toBe(expectedTime);
  });

  it.each(['8', '24:00', '8:60', '13:00 PM', '0.35', 'morning'])('rejects %s', (text) => {
    expect(parseTimeCell(text)).toBeNull();
  });

  it.each(['08:00-09:00', '8-10pm', '8pm-10', '8h-10'])(
    'does not read the range %s as a UTC offset',
    (text) => {
      expect(parseTimeCell(text)).toBeNull();
    },
  );
});

describe('parseQuantityCell', () => {
  it.each([
    'about 5',
    '2 x 5 mg',
    '2.5-5 mg',
    '5 mg/mL',
    '1 000 mcg',
    '1,2,3',
    '-1',
    '½',
    'NaN',
    '#DIV/0!',
  ])('rejects %s', (text) => {
    expect(parseQuantityCell(text)).toBeNull();
  });
});

describe('parseWeightCell', () => {
  it('converts stones and pounds to pounds', () => {
    expect(parseWeightCell('14 st 3 lb')).toEqual({ numberText: '199', unitText: 'lb' });
  });
});

describe('parseCompoundCell', () => {
  it.each([
    ['Zepbound®2.5mg', 'tirzepatide', '2.5mg'],
    ['Wegovy (0,5 mg)', 'semaglutide', '0,5 mg'],
    ['Ozempic (semaglutide) - 1 mg', 'semaglutide', '1 mg'],
    ['250 mcg BPC 157', 'bpc-157', '250 mcg'],
    ['TB-500 2 mg', 'tb-500', '2 mg'],
    ['TB-500 - 2 mg', 'tb-500', '2 mg'],
    ['Sémaglutide', 'semaglutide', ''],
    ['Mounjaro KwikPen 5 mg', 'tirzepatide', '5 mg'],
    ['Semaglutide (compounded)', 'semaglutide', ''],
    ['TB 500', 'tb-500', ''],
    ['Mounjaro 2.5', 'tirzepatide', '2.5'],
  ])('reads %s', (text, compoundId, amountText) => {
    expect(parseCompoundCell(text)).toMatchObject({ compoundId, amountText });
  });

  it.each(COMPOUND_CATALOG)('reads every name of $id', ({ id, name, aliases }) => {
    for (const text of [name, ...aliases]) {
      expect(parseCompoundCell(text)).toMatchObject({ compoundId: id, amountText: '' });
    }
  });

  it.each(['"', '?', 'same'])('rejects the placeholder %s', (text) => {
    expect(parseCompoundCell(text)).toBeNull();
  });

  it('keeps the number in a name outside the catalog', () => {
    expect(parseCompoundCell('Melanotan 2')).toEqual({
      compoundId: null,
      name: 'Melanotan 2',
      sourceName: 'Melanotan 2',
      amountText: '',
    });
  });

  it.each([
    'Ozempic 2 x 0.25 mg',
    'Ozempic 0.25 mg x2',
    'Ozempic 0.25 - 0.5 mg',
    'Tirzepatide 10 mg/mL',
    'Ozempic 1 mg + BPC-157 250 mcg',
    'hCG 2 500 IU',
    'TB 500 mg',
  ])('rejects %s, whose amount is uncertain', (text) => {
    expect(parseCompoundCell(text)).toBeNull();
  });
});

describe('parseSiteCell', () => {
  it.each([
    ['Stomach - Upper Right', 'abdomenR', 'upper'],
    ['Stomach - Left Mid', 'abdomenL', null],
    ['Stomach - Upper Mid', 'abdomenMid', 'upper'],
    ['Buttock - Left', 'gluteL', null],
    ['R thigh', 'thighR', null],
    ['abdomenL lower', 'abdomenL', 'lower'],
    ['muslo izquierdo', 'thighL', null],
    ['braço direito', 'armR', null],
    ['Bauch links unten', 'abdomenL', 'lower'],
    ['cuisse droite', 'thighR', null],
    ['braccio sinistro', 'armL', null],
    ['other', 'other', null],
  ])('reads %s', (text, site, siteZone) => {
    expect(parseSiteCell(text)).toEqual({ site, siteZone, note: '' });
  });

  it.each(['Thigh', 'left', 'left and right arm', 'mid thigh'])(
    'keeps %s in the note of site "other"',
    (text) => {
      expect(parseSiteCell(text)).toEqual({ site: 'other', siteZone: null, note: text });
    },
  );

  it('keeps a detail that the site cannot express in the note', () => {
    expect(parseSiteCell('outer left thigh')).toMatchObject({
      site: 'thighL',
      note: 'outer left thigh',
    });
  });
});
