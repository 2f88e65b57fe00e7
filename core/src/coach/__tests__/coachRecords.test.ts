import { buildCoachRequest } from '@halflight/dev/testing/coachBuilders';
import {
  buildCheckIn,
  buildDoseLog,
  buildWeightEntry,
  buildWorkout,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { coachRequestSchema, type CoachRecord } from '../../api';
import type { DoseStatus, ScheduledDose } from '../../schedule';
import {
  createCoachRecords,
  type CoachRecordOptions,
  type CoachRecordSources,
} from '../coachRecords';

function convertSources(
  sources: Partial<CoachRecordSources>,
  options: Partial<CoachRecordOptions> = {},
): CoachRecord[] {
  return createCoachRecords(
    { doseLogs: [], scheduledDoses: [], weightEntries: [], checkIns: [], workouts: [], ...sources },
    { getCompoundName: () => 'Semaglutide', weightUnit: 'kg', hasNotes: false, ...options },
  );
}

function buildScheduledDose(status: DoseStatus): ScheduledDose {
  return {
    id: `${status}:2027-01-04:0`,
    protocolId: 'protocol',
    protocolCompoundId: status,
    compoundId: 'semaglutide',
    stageId: 'stage',
    stageIndex: 0,
    stageCount: 1,
    hasConflict: false,
    date: '2027-01-04',
    time: '08:00',
    timeOfDayIndex: 0,
    dueAt: Date.parse('2027-01-04T08:00Z'),
    amount: 0.5,
    unit: 'mg',
    equivalentMg: null,
    status,
    log: null,
  };
}

const SOURCES_WITH_NOTES = {
  doseLogs: [buildDoseLog({ note: 'Stung a little' })],
  checkIns: [buildCheckIn({ note: 'Slept badly' })],
};

describe('createCoachRecords', () => {
  it('omits notes by default', () => {
    expect(convertSources(SOURCES_WITH_NOTES)).toMatchObject([{ note: null }, { note: null }]);
  });

  it('includes notes when hasNotes is true', () => {
    expect(convertSources(SOURCES_WITH_NOTES, { hasNotes: true })).toMatchObject([
      { note: 'Slept badly' },
      { note: 'Stung a little' },
    ]);
  });

  it('dates a dose by the UTC offset at which it was logged', () => {
    const log = buildDoseLog({ takenAt: Date.parse('2027-01-05T02:30Z'), utcOffsetMinutes: -300 });

    expect(convertSources({ doseLogs: [log] })).toMatchObject([
      { date: '2027-01-04', time: '21:30' },
    ]);
  });

  it('converts weights to weightUnit', () => {
    const weightEntries = [buildWeightEntry({ valueKg: 90 })];

    expect(convertSources({ weightEntries }, { weightUnit: 'lb' })).toMatchObject([
      { value: 198.4, unit: 'lb' },
    ]);
  });

  it('includes only the missed and skipped scheduled doses', () => {
    const scheduledDoses = (['taken', 'missed', 'skipped', 'upcoming'] as const).map(
      buildScheduledDose,
    );

    expect(convertSources({ scheduledDoses })).toMatchObject([
      { status: 'skipped' },
      { status: 'missed' },
    ]);
  });

  it('counts the days from the latest dose to each check-in', () => {
    const records = convertSources({
      doseLogs: ['2027-01-11', '2027-01-04'].map((date) =>
        buildDoseLog({ takenAt: Date.parse(date) }),
      ),
      checkIns: ['2027-01-03', '2027-01-10', '2027-01-11'].map((date) => buildCheckIn({ date })),
    });

    expect(records.filter((record) => record.kind === 'checkIn')).toMatchObject([
      { date: '2027-01-11', daysSinceDose: 0 },
      { date: '2027-01-10', daysSinceDose: 6 },
      { date: '2027-01-03', daysSinceDose: null },
    ]);
  });

  it('creates records of every kind that the request schema accepts', () => {
    const records = convertSources({
      ...SOURCES_WITH_NOTES,
      scheduledDoses: [buildScheduledDose('missed')],
      weightEntries: [buildWeightEntry()],
      workouts: [buildWorkout()],
    });

    expect(coachRequestSchema.parse(buildCoachRequest({ records })).records).toHaveLength(5);
  });
});
