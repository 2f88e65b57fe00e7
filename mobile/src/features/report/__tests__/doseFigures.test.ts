import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import {
  buildConflictingRevision,
  buildLinkedLog,
  getDoseId,
} from '@halflight/dev/testing/doseBuilders';
import {
  buildDoseLog,
  buildProtocolStatusChange,
  buildStage,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { renderReportText } from './renderReport';

const plan = buildPlan({
  stages: [buildStage({ amount: 0.25, durationWeeks: 1 }), buildStage({ amount: 0.5 })],
});
const protocolId = plan.protocol[0].id;

/** January 4 is taken, January 11 is missed and January 18 is skipped. */
const diary = buildDiary(plan, {
  doseLog: [buildLinkedLog(plan, '2027-01-04', { amount: 0.25, siteZone: 'upper' })],
  doseSkip: [{ id: getDoseId(plan, '2027-01-18'), skippedAt: Date.parse('2027-01-18T08:00Z') }],
});

describe('adherence in the report', () => {
  it('excludes skipped doses', async () => {
    expect(await renderReportText(diary)).toContain('Adherence 50% 1 of 2 Missed 1 · skipped 1');
  });

  it('counts an extra dose as logged but not as taken', async () => {
    const extraLog = buildDoseLog({ isExtra: true, takenAt: Date.parse('2027-01-11T08:00Z') });

    const text = await renderReportText(buildDiary(diary, { doseLog: [extraLog] }));

    expect(text).toContain('1 of 2 Missed 1 · skipped 1 Logged doses 2 Extra or unscheduled: 1');
  });

  it('has no percentage when no dose was due', async () => {
    expect(await renderReportText({ doseLog: [buildDoseLog()] })).toContain(
      'Adherence – No doses due',
    );
  });

  it('is given for each stage', async () => {
    const text = await renderReportText(diary);

    expect(text).toContain('Jan 4, 2027 – Jan 10, 2027 0.25 mg every 7 days Stage 1 100% · 1 of 1');
    expect(text).toContain('Jan 11, 2027 – Jan 21, 2027 0.5 mg every 7 days Stage 2 0% · 0 of 1');
  });

  it('is given for each month', async () => {
    expect(await renderReportText(diary)).toContain('January 2027 50% 1 1 1');
  });
});

describe('the dose list', () => {
  it('has taken, missed and skipped doses in order', async () => {
    const rows = [
      'Jan 4, 2027 08:00 Semaglutide 0.25 mg Upper left abdomen Taken',
      'Jan 11, 2027 08:00 Semaglutide Planned: 0.5 mg – Missed',
      'Jan 18, 2027 08:00 Semaglutide Planned: 0.5 mg – Skipped',
    ];

    expect(await renderReportText(diary)).toContain(rows.join(' '));
  });

  it('shows the plan beside a logged amount that differs from it', async () => {
    const doseLog = [buildLinkedLog(plan, '2027-01-11', { amount: 0.125 })];

    expect(await renderReportText({ ...plan, doseLog })).toContain('0.125 mg Planned: 0.5 mg');
  });

  it('links a late log to a dose that was due before the period', async () => {
    const takenAt = Date.parse('2027-01-14T08:00Z');
    const doseLog = [buildLinkedLog(plan, '2027-01-11', { takenAt })];
    const range = { startDate: '2027-01-13', endDate: '2027-01-15' };

    expect(await renderReportText({ ...plan, doseLog }, { range })).toContain(
      'Taken Due Jan 11, 2027',
    );
  });

  it('dates a log at its own UTC offset', async () => {
    const log = buildDoseLog({ takenAt: Date.parse('2027-01-11T04:30Z'), utcOffsetMinutes: -480 });
    const range = { startDate: '2027-01-10', endDate: '2027-01-10' };

    const text = await renderReportText({ doseLog: [log] }, { range });

    expect(text).toContain('Jan 10, 2027 20:30 Semaglutide 0.5 mg Left abdomen Unscheduled');
  });

  it('is summarized by site', async () => {
    expect(await renderReportText(diary)).toContain('Left abdomen 100% 1 Jan 4, 2027');
  });
});

describe('the plan on the summary page', () => {
  const pause = buildProtocolStatusChange({ protocolId, effectiveAt: '2027-01-21T09:00' });
  const pausedDiary = buildDiary(diary, { protocolStatusChange: [pause] });

  it('is the one on the last day of the period', async () => {
    const range = { startDate: '2027-01-01', endDate: '2027-01-08' };

    const text = await renderReportText(pausedDiary, { range });

    expect(text).toContain('Semaglutide 0.25 mg every 7 days Weekly plan · Stage 1');
  });

  it('is paused from the day of a pause', async () => {
    expect(await renderReportText(pausedDiary)).toContain(
      'Semaglutide No scheduled doses Protocol paused',
    );
  });

  it('has no amount while two devices disagree', async () => {
    const text = await renderReportText(
      buildDiary(plan, { scheduleRevision: [buildConflictingRevision(plan)] }),
    );

    expect(text).toContain('Semaglutide Unconfirmed: changed on two devices');
    expect(text).not.toContain(' mg');
  });
});

describe('the amount bands', () => {
  it('draw each dose once when a compound moves to another protocol', async () => {
    const nextPlan = buildPlan({ name: 'Next plan', startDate: '2027-01-11' });
    const end = buildProtocolStatusChange({
      protocolId,
      status: 'ended',
      effectiveAt: '2027-01-10T12:00',
    });
    const doseLog = [buildLinkedLog(nextPlan, '2027-01-11')];

    const text = await renderReportText(
      buildDiary(diary, nextPlan, { protocolStatusChange: [end], doseLog }),
    );

    expect(text).toContain('Semaglutide · Weekly plan 0.25 mg Semaglutide · Next plan 0.5 mg');
  });
});
