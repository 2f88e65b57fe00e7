import { buildDiary, buildPlan, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { buildLogs } from '@halflight/dev/testing/doseScenarios';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { TEST_CLOCK } from '@halflight/dev/testing/testClock';
import { describe, expect, it } from 'vitest';
import { buildCalendarDays } from '../calendarDays';

const RANGE = { startDate: '2027-01-11', endDate: '2027-01-17' };
const plan = buildPlan();

/** Maps each date that has an entry to its statuses. */
function getStatusesByDate(...parts: DiaryRecords[]): Record<string, string[]> {
  const days = buildCalendarDays(buildDiary(...parts), RANGE, TEST_CLOCK);
  return Object.fromEntries(
    days.filter(({ entries }) => entries.length > 0).map(({ date, statuses }) => [date, statuses]),
  );
}

function buildLinkedLogs(dateTimes: string[], doseDate: string): DiaryRecords {
  return buildLogs(dateTimes, { scheduledDoseId: `${plan.protocolCompound[0].id}:${doseDate}:0` });
}

describe('buildCalendarDays', () => {
  it('shows a taken dose once', () => {
    expect(getStatusesByDate(plan, buildLogs(['2027-01-11T08:05']))).toEqual({
      '2027-01-11': ['taken'],
    });
  });

  it('shows an unscheduled log as taken', () => {
    expect(getStatusesByDate(plan, buildLogs(['2027-01-14T08:00']))).toEqual({
      '2027-01-11': ['missed'],
      '2027-01-14': ['taken'],
    });
  });

  it('shows both logs when two devices logged one dose', () => {
    const logs = buildLinkedLogs(['2027-01-11T08:00', '2027-01-11T09:00'], '2027-01-11');

    expect(getStatusesByDate(plan, logs)).toEqual({ '2027-01-11': ['taken', 'taken'] });
  });

  it('lists a late log on its own day without a second marker', () => {
    const logs = buildLinkedLogs(['2027-01-13T08:00'], '2027-01-11');

    expect(getStatusesByDate(plan, logs)).toEqual({ '2027-01-11': ['taken'], '2027-01-13': [] });
  });

  it('adds no marker for a log that names a dose far outside the range', () => {
    const logs = buildLinkedLogs(['2027-01-14T08:00'], '2027-01-04');

    expect(getStatusesByDate(plan, logs)['2027-01-14']).toEqual([]);
  });

  it('adds no marker for a log that is linked by time to a dose before the range', () => {
    const sundayPlan = buildPlan({
      startDate: '2027-01-10',
      stages: [buildStage({ timesOfDay: ['23:00'] })],
    });

    expect(getStatusesByDate(sundayPlan, buildLogs(['2027-01-11T00:20']))['2027-01-11']).toEqual(
      [],
    );
  });

  it('dates a log at its own UTC offset', () => {
    const logs = buildLogs(['2027-01-15T04:30'], { utcOffsetMinutes: -480 });

    expect(getStatusesByDate(logs)).toEqual({ '2027-01-14': ['taken'] });
  });
});
