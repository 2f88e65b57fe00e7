import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../records';
import { listNextDoses } from '../doses/currentDoses';
import { buildScheduleDiary, createClock, formatDoses } from './fixtures';
import { TestDiary } from './TestDiary';

function listNextDates({ records, clock }: TestDiary): string[] {
  return listNextDoses(records, { count: 2 }, clock).map(({ date }) => date);
}

describe('unusual but valid records', () => {
  it('list the first doses of a plan that starts in 900 years', () => {
    const diary = new TestDiary(buildDiary(buildPlan({ startDate: '2927-01-04' })));

    expect(listNextDates(diary)).toEqual(['2927-01-04', '2927-01-11']);
  });

  it('list the next doses of a one-week cycle that started in 1900', () => {
    const stages = [buildStage({ durationWeeks: 1 })];
    const plan = buildPlan({ startDate: '1900-01-01', stages, isRepeating: true });

    expect(listNextDates(new TestDiary(buildDiary(plan)))).toEqual(['2027-01-04', '2027-01-11']);
  });

  it('edit the last of the maximum number of stages', () => {
    const stages = Array.from({ length: LIMITS.stageCount.max }, () => ({ durationWeeks: 1 }));
    const diary = new TestDiary(buildScheduleDiary(...stages)).setTime('12-07 12:00');

    diary.editStage({ intervalDays: 3 }, LIMITS.stageCount.max - 1);

    expect(formatDoses(diary.listDoses('12-07', '12-31'))).toEqual(['12-13', '12-16', '12-19']);
  });
});

describe('travel across the date line', () => {
  it('does not prompt a taken dose again when its date recurs', () => {
    const diary = new TestDiary(buildScheduleDiary({}));
    diary.clock = createClock('01-11 08:00', 'Pacific/Auckland');
    diary.logDose();

    diary.clock = createClock('01-10 20:00', 'Pacific/Honolulu');

    expect(listNextDates(diary)).toEqual(['2027-01-18', '2027-01-25']);
  });

  it('keeps every dose when a resume has an earlier local time than its pause', () => {
    const diary = new TestDiary(buildScheduleDiary({}));
    diary.clock = createClock('01-11 07:00', 'Pacific/Auckland');
    diary.pauseProtocol();

    diary.clock = createClock('01-10 20:00', 'Pacific/Honolulu');
    diary.resumeProtocol();

    expect(listNextDates(diary)).toEqual(['2027-01-11', '2027-01-18']);
  });
});
