import { buildDiary, buildPlan, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { PRO_ENTITLEMENT, setServerEntitlement } from '@halflight/dev/testing/entitlements';
import {
  buildCheckIn,
  buildDoseLog,
  buildStage,
  buildWeightEntry,
  buildWorkout,
} from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import type { TestServices } from '@halflight/dev/testing/testServices';

export function getMorningInstant(date: string): number {
  return Date.parse(`${date}T08:00Z`);
}

// Today is January 21. Mondays from December 14: 0.25 mg for 4 weeks, then 0.5 mg.
// December 21 is missed.
export const diary = buildDiary(
  buildPlan({
    startDate: '2026-12-14',
    stages: [buildStage({ amount: 0.25, durationWeeks: 4 }), buildStage({ amount: 0.5 })],
  }),
  {
    setting: [{ id: 'weightUnit', value: 'kg' }],
    doseLog: Object.entries({
      '2026-12-14': 0.25,
      '2026-12-28': 0.25,
      '2027-01-04': 0.25,
      '2027-01-11': 0.5,
      '2027-01-18': 0.5,
    }).map(([date, amount]) => buildDoseLog({ takenAt: getMorningInstant(date), amount })),
    weightEntry: Object.entries({
      '2026-12-14': 84,
      '2026-12-21': 83.5,
      '2027-01-04': 82.5,
      '2027-01-19': 81,
    }).map(([date, valueKg]) => buildWeightEntry({ measuredAt: getMorningInstant(date), valueKg })),
    workout: [buildWorkout({ loggedAt: getMorningInstant('2027-01-05'), minutes: 80, sets: 10 })],
    checkIn: [
      buildCheckIn({ date: '2027-01-12', appetite: 1, sideEffects: ['nausea'] }),
      buildCheckIn({ date: '2027-01-19', appetite: 2, mood: 5, sideEffects: ['fatigue'] }),
    ],
  },
);

export function grantPro({ services }: { services: TestServices }): void {
  setServerEntitlement(services, PRO_ENTITLEMENT);
}

export function renderInsights(records: DiaryRecords = diary): Promise<RenderedApp> {
  return renderApp({ url: '/insights', records, prepare: grantPro });
}
