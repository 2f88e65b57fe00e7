import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildScheduleRevision, buildStage } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { MS_PER_HOUR } from '../../time';
import { generateScheduledDose, generateScheduledDoses } from '../doses/generateScheduledDoses';
import type { ScheduleRecords } from '../types';
import {
  buildScheduleDiary,
  buildTitrationDiary,
  createClock,
  expandDate,
  formatDoses,
  getFirst,
  listDoses,
} from './fixtures';

describe('schedule generation', () => {
  it('starts each stage when the previous one ends', () => {
    expect(formatDoses(listDoses(buildTitrationDiary(), '03-01'), 'amount')).toEqual([
      ...['01-04 0.25', '01-11 0.25', '01-18 0.25', '01-25 0.25'],
      ...['02-01 0.5', '02-08 0.5', '02-15 0.5', '02-22 0.5'],
      '03-01 1',
    ]);
  });

  it('keeps the minimum gap between two interval stages', () => {
    const diary = buildScheduleDiary({ intervalDays: 9, durationWeeks: 4 }, { intervalDays: 9 });

    expect(formatDoses(listDoses(diary, '02-09'))).toEqual([
      '01-04',
      '01-13',
      '01-22',
      '01-31',
      '02-09',
    ]);
  });

  it('keeps the minimum gap after a weekday stage', () => {
    const diary = buildScheduleDiary({ weekdays: [0], durationWeeks: 4 }, { intervalDays: 7 });

    expect(formatDoses(listDoses(diary, '02-07')).slice(-2)).toEqual(['01-31', '02-07']);
  });

  it('uses the shorter of the two intervals as the minimum gap', () => {
    const diary = buildScheduleDiary({ intervalDays: 1, durationWeeks: 1 }, { intervalDays: 7 });

    expect(formatDoses(listDoses(diary, '01-18'))).toEqual([
      ...['01-04', '01-05', '01-06', '01-07', '01-08', '01-09', '01-10'],
      ...['01-11', '01-18'],
    ]);
  });

  it('keeps the minimum gap when a cycle restarts', () => {
    const stages = [buildStage({ intervalDays: 3, durationWeeks: 1 })];
    const diary = buildDiary(buildPlan({ stages, isRepeating: true }));

    expect(formatDoses(listDoses(diary, '01-13'))).toEqual(['01-04', '01-07', '01-10', '01-13']);
  });

  it('starts a weekday stage on its first weekday', () => {
    const stages = [buildStage({ weekdays: [1, 4] })];
    const diary = buildDiary(buildPlan({ stages, startDate: '2027-01-06' }));

    expect(formatDoses(listDoses(diary, '01-14'))).toEqual(['01-07', '01-11', '01-14']);
  });

  it('repeats the stages after their rest weeks', () => {
    const stages = [buildStage({ weekdays: [1], durationWeeks: 2, restWeeks: 1 })];
    const diary = buildDiary(buildPlan({ stages, isRepeating: true }));

    expect(formatDoses(listDoses(diary, '02-15'))).toEqual([
      '01-04',
      '01-11',
      '01-25',
      '02-01',
      '02-15',
    ]);
  });

  it('has no dose after the last stage', () => {
    const diary = buildScheduleDiary({ durationWeeks: 2 });

    expect(formatDoses(listDoses(diary, '12-31'))).toEqual(['01-04', '01-11']);
  });

  it('identifies the doses of one day by timeOfDayIndex', () => {
    const diary = buildScheduleDiary({ timesOfDay: ['08:00', '20:00'] });
    const { id } = getFirst(diary.protocolCompound);

    expect(listDoses(diary, '01-04')).toMatchObject([
      { id: `${id}:2027-01-04:0`, time: '08:00' },
      { id: `${id}:2027-01-04:1`, time: '20:00' },
    ]);
  });

  it('orders revisions with equal createdAt by id', () => {
    const plan = buildPlan();
    const protocolCompoundId = plan.protocolCompound[0].id;
    const scheduleRevision = [
      buildScheduleRevision({ id: 'b', protocolCompoundId, stages: [buildStage({ amount: 2 })] }),
      buildScheduleRevision({ id: 'a', protocolCompoundId, stages: [buildStage({ amount: 1 })] }),
    ];
    const diary = buildDiary({ ...plan, scheduleRevision });

    expect(formatDoses(listDoses(diary, '01-04'), 'amount')).toEqual(['01-04 2']);
  });

  it('ignores the children of a missing protocol', () => {
    expect(listDoses({ ...buildTitrationDiary(), protocol: [] }, '03-01')).toEqual([]);
  });

  it.each(['', 'unknown:2027-01-04:0', 'id:2027-13-45:0'])(
    'finds no dose for the id "%s"',
    (id) => {
      expect(
        generateScheduledDose(buildTitrationDiary(), id, createClock('01-04 08:00')),
      ).toBeNull();
    },
  );
});

describe('time zones', () => {
  function listDueInstants(records: ScheduleRecords, monthDay: string, timeZone: string): number[] {
    const date = expandDate(monthDay);
    const range = { startDate: date, endDate: date };
    return generateScheduledDoses(records, range, { now: 0, timeZone }).map(({ dueAt }) => dueAt);
  }

  it('keeps the wall-clock time across a daylight saving change', () => {
    const stages = [buildStage({ timesOfDay: ['20:00'] })];
    const diary = buildDiary(buildPlan({ stages, startDate: '2027-03-22' }));

    const firstDueAt = getFirst(listDueInstants(diary, '03-22', 'Europe/Stockholm'));
    const secondDueAt = getFirst(listDueInstants(diary, '03-29', 'Europe/Stockholm'));

    expect(secondDueAt).toBe(Date.parse('2027-03-29T18:00Z'));
    expect(secondDueAt - firstDueAt).toBe(167 * MS_PER_HOUR);
  });

  it('has one dose at a time that the clocks skip', () => {
    const diary = buildScheduleDiary({ intervalDays: 1, timesOfDay: ['02:30'] });

    expect(listDueInstants(diary, '03-28', 'Europe/Berlin')).toEqual([
      Date.parse('2027-03-28T01:30Z'),
    ]);
  });

  it('has one dose at a time that the clocks repeat', () => {
    const diary = buildScheduleDiary({ intervalDays: 1, timesOfDay: ['02:30'] });

    expect(listDueInstants(diary, '10-31', 'Europe/Berlin')).toEqual([
      Date.parse('2027-10-31T00:30Z'),
    ]);
  });

  it('follows the time zone of the device', () => {
    const diary = buildScheduleDiary({ intervalDays: 1 });

    expect(listDueInstants(diary, '01-05', 'America/New_York')).toEqual([
      Date.parse('2027-01-05T13:00Z'),
    ]);
    expect(listDueInstants(diary, '01-05', 'Europe/London')).toEqual([
      Date.parse('2027-01-05T08:00Z'),
    ]);
  });
});
