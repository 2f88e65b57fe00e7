import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findFileRefusal, MAX_IMPORT_ROW_COUNT } from '../refusals';
import { formatWeights, parseLines, parseText, readFixture } from './helpers';

describe('row errors', () => {
  const header = 'Date,Time,Drug,Dose,Unit,Taken,Weight (kg),Nausea,Notes';
  const validRow = '2026-03-16,08:00,Ozempic,1,mg,yes,91,1,';

  it.each([
    ['missingDate', '', ',08:00,Ozempic,1,mg,yes,91,,'],
    ['invalidDate', 'Total', 'Total,,Ozempic,4,mg,yes,91,,'],
    ['invalidTime', 'morning', '2026-03-17,morning,Ozempic,1,mg,yes,,,'],
    ['invalidCompound', 'Ozempic 2 x 1 mg', '2026-03-17,,Ozempic 2 x 1 mg,1,mg,yes,,,'],
    ['invalidAmount', 'about 1', '2026-03-17,,Ozempic,about 1,mg,yes,,,'],
    ['amountOutOfRange', '0', '2026-03-17,,Ozempic,0,mg,yes,,,'],
    ['unknownUnit', 'clicks', '2026-03-17,,Ozempic,18,clicks,yes,,,'],
    ['conflictingUnits', 'mcg, mg', '2026-03-17,,Ozempic,500 mcg,mg,yes,,,'],
    ['unknownStatus', 'half', '2026-03-17,,Ozempic,1,mg,half,,,'],
    ['invalidWeight', '#DIV/0!', '2026-03-17,,,,,,#DIV/0!,,'],
    ['weightOutOfRange', '913 kg', '2026-03-17,,,,,,913,,'],
    ['invalidSeverity', 'gone', '2026-03-17,,,,,,,gone,'],
    ['extraCells', '', '2026-03-17,,Ozempic,1,mg,yes,,,stung, then fine'],
    ['extraCells', '', '2026-03-17,,,,,,91,3,,'],
  ])('reports %s for "%s" and reads the other row', (code, value, row) => {
    const result = parseLines([header, validRow, row]);

    expect(result.rowErrors).toEqual([{ line: 3, code, value }]);
    expect(
      [...result.doses, ...result.weights, ...result.checkIns].map(({ line }) => line),
    ).toEqual([2, 2, 2]);
  });

  it('counts the lines of quoted line breaks and empty rows', () => {
    const result = parseLines(['Date,kg,Notes', '2026-03-16,91,"one', 'two"', '', '2026-03-17,x,']);

    expect(result.rowErrors).toMatchObject([{ line: 5 }]);
  });

  it('reports every line that an unclosed quote consumes', () => {
    const result = parseLines([
      'Date,kg,Notes',
      '2026-03-15,92,',
      '2026-03-16,91,"open',
      '2026-03-17,90,',
    ]);

    expect(result.rowErrors).toEqual([{ line: 3, code: 'unclosedQuote', value: '4' }]);
  });

  it('does not read a second table with the columns of the first', () => {
    const result = parseLines(['Date,kg', '2026-03-16,91', '', 'Date,Calories', '2026-03-16,350']);

    expect(formatWeights(result)).toEqual(['2026-03-16T12:00 91.00']);
    expect(result.rowErrors).toEqual([{ line: 4, code: 'otherTable', value: '5' }]);
  });

  it('reports a second, different rating for one date', () => {
    const result = parseLines(['Date,Mood', '2026-03-16,4', '2026-03-16,2']);

    expect(result.rowErrors).toEqual([{ line: 3, code: 'conflictingRatings', value: '2' }]);
  });
});

describe('refusals', () => {
  const decodeAsUtf8 = (encoding: BufferEncoding): string =>
    new TextDecoder().decode(Buffer.from(readFixture('spreadsheet.csv'), encoding));

  it.each([
    ['Log.XLSX', 1000, 'workbook'],
    ['export.zip', 1000, 'archive'],
    ['report.pdf', 1000, 'document'],
    ['log.csv', 30 * 1024 * 1024 + 1, 'tooLarge'],
    ['log.csv', 30 * 1024 * 1024, null],
  ])(
    'gives %s of %i bytes the refusal %s before reading it',
    (fileName, byteCount, expectedRefusal) => {
      expect(findFileRefusal({ fileName, byteCount })).toBe(expectedRefusal);
    },
  );

  it.each([
    ['a renamed workbook', 'workbook', 'PK\x03\x04\0\0[Content_Types].xml'],
    ['a renamed zip', 'archive', 'PK\x03\x04\0\0dose_logs.csv'],
    ['Latin-1 text', 'notUtf8', decodeAsUtf8('latin1')],
    ['UTF-16 text', 'notUtf8', decodeAsUtf8('utf16le')],
    ['an empty file', 'empty', ' \n'],
    ['a header without rows', 'empty', 'Date,Weight\n'],
    ['prose', 'noTable', 'Dear diary, today went well.'],
    ['truncated JSON', 'invalidJson', '{"days": ['],
    ["another app's JSON", 'unknownJson', '[{"steps": 9000}]'],
    ['a later export format', 'newerFormat', '{"application": "Halflight", "formatVersion": 2}'],
  ])('refuses %s as %s', (_, expectedRefusal, text) => {
    expect(parseText(text).refusal).toBe(expectedRefusal);
  });

  it.each([
    [MAX_IMPORT_ROW_COUNT, null],
    [MAX_IMPORT_ROW_COUNT + 1, 'tooManyRows'],
  ])('gives %i rows the refusal %s', (rowCount, expectedRefusal) => {
    expect(parseText(`Date,Weight\n${'2026-03-16,91\n'.repeat(rowCount)}`).refusal).toBe(
      expectedRefusal,
    );
  });

  it.each(['shotsy-2026-us.csv', 'spreadsheet.csv', 'shotsy-v2.shotsyjson'])(
    'never throws for a corrupted %s',
    (fileName) => {
      const text = readFixture(fileName);
      const property = fc.property(
        fc.nat(text.length),
        fc.nat(20),
        fc.string({ unit: 'binary-ascii' }),
        (index, length, insertion) => {
          expect(() =>
            parseText(text.slice(0, index) + insertion + text.slice(index + length)),
          ).not.toThrow();
        },
      );

      fc.assert(property, { seed: 7, numRuns: 200 });
    },
  );
});
