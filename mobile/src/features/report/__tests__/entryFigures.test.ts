import { MS_PER_DAY } from '@halflight/core/time';
import { buildPlan } from '@halflight/dev/testing/diaryBuilders';
import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildWeightEntry,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { renderReportText } from './renderReport';

describe('weight in the report', () => {
  it('changes from the first to the last entry of the period', async () => {
    const weightEntry = [
      buildWeightEntry({ valueKg: 120, measuredAt: Date.parse('2026-12-31T08:00Z') }),
      buildWeightEntry({ valueKg: 80, measuredAt: Date.parse('2027-01-01T08:00Z') }),
      buildWeightEntry({ valueKg: 78, measuredAt: Date.parse('2027-01-21T08:00Z') }),
    ];

    expect(await renderReportText({ weightEntry })).toContain(
      'Weight change −2 kg −2.5% 80 kg to 78 kg',
    );
  });

  it('has no change with one entry', async () => {
    expect(await renderReportText({ weightEntry: [buildWeightEntry()] })).toContain(
      'Weight 90 kg Jan 4, 2027',
    );
  });
});

describe('side effects in the report', () => {
  it('are counted against the check-ins, with their first and last dates', async () => {
    const checkIn = [
      buildCheckIn({ date: '2027-01-05', sideEffects: ['nausea'] }),
      buildCheckIn({ date: '2027-01-06' }),
      buildCheckIn({ date: '2027-01-12', sideEffects: ['Dry mouth', 'nausea'] }),
    ];

    expect(await renderReportText({ checkIn })).toContain(
      'Nausea 67% 2 Jan 5, 2027 Jan 12, 2027 Dry mouth 33% 1',
    );
  });

  it('are unknown, not zero, without check-ins', async () => {
    expect(await renderReportText({ doseLog: [buildDoseLog()] })).toContain(
      'Days with side effects – No check-ins',
    );
  });
});

describe('levels in the report', () => {
  it('count a log from before the period and end with the period', async () => {
    const doseLog = [buildDoseLog({ amount: 1, takenAt: Date.parse('2027-01-04T23:59Z') })];
    const range = { startDate: '2027-01-06', endDate: '2027-01-11' };

    expect(await renderReportText({ ...buildPlan(), doseLog }, { range })).toContain(
      'The line ends at 0.5 mg (Jan 11, 2027, 23:59)',
    );
  });

  it('carry the estimate label and the citation', async () => {
    const text = await renderReportText({ doseLog: [buildDoseLog()] });

    expect(text).toContain('Semaglutide Estimate, not a measurement');
    expect(text).toContain('Half-life: 7 days. Source: Ozempic US prescribing information');
  });

  it('mark a source that the user entered', async () => {
    const compound = buildCompound({ halfLifeHours: 30, halfLifeSource: 'My leaflet' });
    const doseLog = [buildDoseLog({ compoundId: compound.id })];

    expect(await renderReportText({ compound: [compound], doseLog })).toContain(
      'Source entered by the user: My leaflet',
    );
  });

  it('have no chart without a half-life', async () => {
    const compound = buildCompound();

    const text = await renderReportText({
      compound: [compound],
      doseLog: [buildDoseLog({ compoundId: compound.id })],
    });

    expect(text).toContain('Custom blend has no half-life');
    expect(text).not.toContain('Estimate (mg)');
  });

  it('say that a chart is partial when units cannot be added', async () => {
    const doseLog = [buildDoseLog(), buildDoseLog({ unit: 'IU' })];

    expect(await renderReportText({ doseLog })).toContain('Counts only the doses in IU');
  });

  it('say when a chart of many doses covers less than the period', async () => {
    const lastTakenAt = Date.parse('2027-01-20T08:00Z');
    const doseLog = Array.from({ length: 200 }, (_, index) =>
      buildDoseLog({ takenAt: lastTakenAt - index * MS_PER_DAY }),
    );
    const range = { startDate: '2026-01-01', endDate: '2027-01-21' };

    expect(await renderReportText({ doseLog }, { range })).toContain(
      'this chart starts on Oct 3, 2026',
    );
  });
});
