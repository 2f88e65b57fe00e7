import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildScheduleRevision,
  buildStage,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { createDeletion, createUpsert, parseRecordWrite } from '..';

function parseRecord(entity, record) {
  return parseRecordWrite(createUpsert(entity, record));
}

describe('parseRecordWrite', () => {
  it('accepts a stored record that carries updatedAt', () => {
    expect(parseRecord('doseLog', { ...buildDoseLog(), updatedAt: 5 }).success).toBe(true);
  });

  it('accepts a deletion', () => {
    expect(parseRecordWrite(createDeletion('doseLog', 'log-1')).success).toBe(true);
  });

  it.each(['meal', 'constructor'])('rejects the unknown entity "%s"', (entity) => {
    expect(parseRecordWrite({ entity, id: 'a', data: {} }).message).toBe('entity: unknown entity');
  });

  it('rejects an unknown field', () => {
    expect(parseRecord('doseLog', buildDoseLog({ painLevel: 2 })).message).toContain('painLevel');
  });

  it.each([0, -1, 100_001, NaN])('rejects the amount %d', (amount) => {
    expect(parseRecord('doseLog', buildDoseLog({ amount })).message).toMatch(/^amount:/);
  });

  it('replaces NUL and lone surrogates but keeps surrogate pairs', () => {
    const { write } = parseRecord('doseLog', buildDoseLog({ note: 'a\0b\uD83Dc\u{1F489}' }));

    expect(write.data.note).toBe('a\uFFFDb\uFFFDc\u{1F489}');
  });

  it('requires a source for a half-life', () => {
    const compound = buildCompound({ halfLifeHours: 4, halfLifeSource: null });

    expect(parseRecord('compound', compound).message).toMatch(/^halfLifeSource:/);
  });

  it('requires the id of a check-in to be its date', () => {
    const checkIn = { ...buildCheckIn({ date: '2027-01-04' }), id: '2027-01-05' };

    expect(parseRecord('checkIn', checkIn).message).toBe('date: must equal id');
  });

  it('validates a setting value against its key', () => {
    expect(parseRecord('setting', { id: 'weightUnit', value: 'stone' }).success).toBe(false);
  });

  it.each([
    ['an ongoing stage before the last', { stages: [buildStage(), buildStage()] }],
    ['an ongoing stage in a cycle', { stages: [buildStage()], isRepeating: true }],
    [
      'a stage shorter than its interval',
      { stages: [buildStage({ intervalDays: 8, durationWeeks: 1 })] },
    ],
    ['both an interval and weekdays', { stages: [buildStage({ intervalDays: 7, weekdays: [1] })] }],
    ['a repeated time of day', { stages: [buildStage({ timesOfDay: ['08:00', '08:00'] })] }],
  ])('rejects a revision with %s', (_, overrides) => {
    expect(parseRecord('scheduleRevision', buildScheduleRevision(overrides)).success).toBe(false);
  });
});
