import { describe, expect, it } from 'vitest';
import type { ParsedImport } from '../types';
import { parseText, readFixture } from './helpers';

// Users hold files in this format. Never edit the fixture; add one for each new format version.
const FORMAT_1_TEXT = readFixture('halflight-format-1.json');

function parseWithTables(tables: Record<string, unknown>): ParsedImport {
  return parseText(JSON.stringify({ application: 'Halflight', formatVersion: 1, ...tables }));
}

describe('a format 1 export', () => {
  const { backup, rowErrors } = parseText(FORMAT_1_TEXT);

  it('yields each of its stored records, and no computed row', () => {
    expect(rowErrors).toEqual([]);
    expect(backup?.map(({ entity }) => entity)).toEqual([
      'setting',
      'compound',
      'protocol',
      'protocolStatusChange',
      'protocolCompound',
      'scheduleRevision',
      'doseLog',
      'doseSkip',
      'supply',
      'weightEntry',
      'checkIn',
      'workout',
      'coachMessage',
    ]);
  });

  it('keeps the values of a dose', () => {
    expect(backup?.find(({ entity }) => entity === 'doseLog')?.data).toMatchObject({
      compoundId: 'semaglutide',
      amount: 0.25,
      unit: 'mg',
      takenAt: Date.parse('2027-01-04T08:00Z'),
    });
  });
});

describe('an edited export', () => {
  it('grants neither Pro nor a consent', () => {
    const result = parseWithTables({
      user: { analyticsOn: true, ageConfirmed: true },
      entitlement: { isPro: true, plan: 'annual', expiresAt: null },
      settings: [
        { id: 'analyticsOn', value: true, updatedAt: 1 },
        { id: 'coachConsentedAt', value: 1, updatedAt: 1 },
        { id: 'coachNotesOn', value: true, updatedAt: 1 },
      ],
    });

    expect(result).toMatchObject({ backup: [], rowErrors: [] });
  });

  it('reports an invalid record by its table and position', () => {
    const [entry] = JSON.parse(FORMAT_1_TEXT).weightEntries;

    const result = parseWithTables({ weightEntries: [entry, { ...entry, valueKg: '90' }, null] });

    expect(result.backup).toHaveLength(1);
    expect(result.rowErrors).toEqual([
      { line: 2, code: 'invalidRecord', value: 'weightEntries' },
      { line: 3, code: 'invalidRecord', value: 'weightEntries' },
    ]);
  });

  it.each(['scheduleRevisions', 'protocolStatusChanges'])(
    'is refused when one of its %s is invalid',
    (tableName) => {
      expect(parseWithTables({ [tableName]: [{ id: 'damaged' }] }).refusal).toBe('invalidJson');
    },
  );

  it('is refused when a table is not an array', () => {
    expect(parseWithTables({ doseLogs: {} }).refusal).toBe('invalidJson');
  });
});
