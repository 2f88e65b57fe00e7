import { describe, expect, it } from 'vitest';
import { formatDoses, formatWeights, parseLines, parseText } from './helpers';

const HEADER = 'Date,Time,Medication,Dose (mg),Weight (kg)';
const ROW = '2026-03-16,20:40,Ozempic,0.25,91.3';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;

describe('the same table saved another way', () => {
  it.each([
    ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ['semicolons and decimal commas', CLEAN_FILE.replaceAll(',', ';').replaceAll('.', ',')],
    ['quoted decimal commas', `${HEADER}\n2026-03-16,20:40,Ozempic,"0,25","91,3"`],
    ['a space before each quote', `${HEADER}\n"2026-03-16", "20:40", "Ozempic", "0,25", "91,3"`],
    ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_FILE.replaceAll('\n', '\r')],
    ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['upper case', CLEAN_FILE.toUpperCase()],
    ['lower case', CLEAN_FILE.toLowerCase()],
    ['a sep= line', `sep=,\n${CLEAN_FILE}`],
    ['a title and export details', `My log; 2026\nExported,2026-04-01\n\n${CLEAN_FILE}`],
    ['group names above the header', `,,Injection,,Body weight\n${CLEAN_FILE}`],
    ['a row of units', `Date,Time,Medication,Dose,Weight\n,,,mg,kg\n${ROW}`],
    ['empty rows', `\n${HEADER}\n,,,,\n  \n${ROW}\n,,,,\n`],
    ['a repeated header', `${HEADER}\n${CLEAN_FILE}`],
    ['a trailing separator', `${HEADER}\n${ROW},`],
    [
      'units in the cells',
      'Date,Time,Drug,Dose,Weight\n2026-03-16,20:40,Wegovy,.25\u00A0mg,91.3kg',
    ],
    [
      'unit columns',
      'when,drug,dose,unit,weight,weight_unit\n2026-03-16 20:40,Ozempic,0.25,mg,91.3,kg',
    ],
    [
      'a column per compound',
      'Date,Time,Semaglutide (mg),BPC-157 (mcg),kg\n2026-03-16,20:40,0.25,0,91.3',
    ],
    ['exponents', `${HEADER}\n2026-03-16,20:40,Ozempic,2.5E-01,9.13E+01`],
    ['full-width characters', CLEAN_FILE.replace('(kg)', '（kg）').replace('91', '９１')],
    [
      'Spanish',
      'Fecha;Hora;Medicamento;Dosis (mg);Peso (kg)\n16 de marzo de 2026;8:40 p. m.;Semaglutida;0,25;91,3',
    ],
    [
      'Portuguese',
      'Data;Horário;Remédio;Dosagem em mg;Peso em kg\n16/03/2026;20h40;Ozempic;0,25;91,3',
    ],
    [
      'German',
      'Datum;Uhrzeit;Präparat;Dosis [mg];Gewicht in kg\n16. März 2026;20.40 Uhr;Semaglutid;0,25;91,3',
    ],
    [
      'French',
      'Date;Heure;Médicament;Quantité (mg);Poids (kg)\nlun. 16 mars 2026;20 h 40;Ozempic;0,25;91,3',
    ],
    ['Italian', 'Giorno;Ora;Farmaco;Dosaggio (mg);Peso (kg)\n16-mar-26;20:40;Ozempic;0,25;91,3'],
  ])('gives the same records with %s', (_, text) => {
    const result = parseText(text);

    expect(formatDoses(result)).toEqual(['2026-03-16T20:40 semaglutide 0.25 mg']);
    expect(formatWeights(result)).toEqual(['2026-03-16T20:40 91.30']);
    expect(result.rowErrors).toEqual([]);
  });
});

describe('column roles', () => {
  it('does not take a row of many units for the header', () => {
    const result = parseLines([
      'Date,Weight,Fat,Bone,Muscle',
      ',kg,kg,kg,kg',
      '2026-03-16,91.3,30,3,57',
    ]);

    expect(formatWeights(result)).toEqual(['2026-03-16T12:00 91.30']);
  });

  it('ignores a weekday column and a shot counter', () => {
    const result = parseLines(['Shot,Day,Date,Drug,Dose', '1,Monday,2026-03-16,Ozempic,0.25 mg']);

    expect(formatDoses(result)).toEqual(['2026-03-16T12:00 semaglutide 0.25 mg']);
  });

  it('reads numbers under "Units" as syringe units', () => {
    const result = parseLines(['Date,Peptide,Units', '2026-03-16,BPC-157,10']);

    expect(result.doses).toMatchObject([{ amount: 10, unit: 'units' }]);
  });

  it('ignores a level column that is named after its compound', () => {
    const result = parseLines(['Date,Mounjaro (mg),Shot', '2026-03-16,1.9,Mounjaro 2.5 mg']);

    expect(result.doses).toMatchObject([{ amount: 2.5 }]);
  });

  it.each(['Dose', 'Prik'])('finds the compound by its values under the header %s', (header) => {
    const result = parseLines([`Date,Mounjaro (mg),${header}`, '2026-03-16,1.9,Mounjaro 2.5 mg']);

    expect(formatDoses(result)).toEqual(['2026-03-16T12:00 tirzepatide 2.5 mg']);
  });

  it('reads sites under "Injection" as sites, not as compounds', () => {
    const result = parseLines(['Date,Injection,Ozempic (mg)', '2026-03-16,Left thigh,0.5']);

    expect(result.doses).toMatchObject([{ compoundId: 'semaglutide', site: 'thighL' }]);
  });

  it('prefers the amount column to a vial size in the name', () => {
    const result = parseLines(['Date,Peptide,Dose', '2026-03-16,Tirzepatide 30mg,2.5 mg']);

    expect(result.doses).toMatchObject([{ compoundId: 'tirzepatide', amount: 2.5 }]);
  });

  it('ignores a rating column on a scale other than 1 to 5', () => {
    const result = parseLines(['Date,Mood,Energy', '2026-03-16,4,3', '2026-03-17,9,2']);

    expect(result.checkIns).toMatchObject([
      { mood: null, energy: 3 },
      { mood: null, energy: 2 },
    ]);
  });

  it('treats dates that are all padded with 00:00 as having no time', () => {
    const result = parseLines(['Date,kg', '2026-03-16 00:00:00,91', '2026-03-17 00:00:00,90']);

    expect(formatWeights(result)).toEqual(['2026-03-16T12:00 91.00', '2026-03-17T12:00 90.00']);
  });

  it('leaves out a dose that is marked as skipped', () => {
    const result = parseLines([
      'Date,Shot,Skipped',
      '2026-03-16,Ozempic 1 mg,x',
      '2026-03-23,Ozempic 1 mg,',
    ]);

    expect(formatDoses(result)).toEqual(['2026-03-23T12:00 semaglutide 1 mg']);
  });
});

describe('check-ins', () => {
  it('creates none when every severity is 0', () => {
    expect(parseLines(['Date,Nausea,Heartburn', '2026-03-16,0,0.0']).checkIns).toEqual([]);
  });

  it('merges the rows of one date', () => {
    const result = parseLines([
      'Date,Mood,Side effects,Notes',
      '2026-03-16,4,"Heartburn, dry mouth",morning',
      '2026-03-16,,Übelkeit,evening',
    ]);

    expect(result.checkIns).toMatchObject([
      { mood: 4, sideEffects: ['reflux', 'dry mouth', 'nausea'], note: 'morning\nevening' },
    ]);
  });
});
