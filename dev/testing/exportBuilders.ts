import { FREE_ENTITLEMENT } from '@halflight/core/api';
import type { ExportSource } from '@halflight/core/export';
import type { DiarySnapshot } from '@halflight/core/records';
import { convertToKg } from '@halflight/core/units';
import { buildDiary, buildPlan, type DiaryRecords } from './diaryBuilders';
import {
  buildCheckIn,
  buildCoachMessage,
  buildCompound,
  buildDoseLog,
  buildProtocolStatusChange,
  buildStage,
  buildSupply,
  buildWeightEntry,
  buildWorkout,
} from './recordBuilders';

const SIGN_UP_INSTANT = Date.parse('2027-01-01T12:00Z');

export const TEST_ACCOUNT_DETAILS: Omit<ExportSource, 'diary'> = {
  user: {
    id: 'user',
    googleSub: 'subject',
    createdAt: SIGN_UP_INSTANT,
    ageConfirmed: true,
    disclaimerAcceptedAt: SIGN_UP_INSTANT,
  },
  entitlement: FREE_ENTITLEMENT,
  isLockOn: false,
};

export function buildExportSource(diary: DiarySnapshot): ExportSource {
  return { ...TEST_ACCOUNT_DETAILS, diary };
}

/** Builds a diary for January 2027 with one record of every entity. A new entity is a compile error. */
export function buildCompleteDiary(): DiarySnapshot {
  const firstStage = buildStage({ amount: 0.25, durationWeeks: 4 });
  const plan = buildPlan({ stages: [firstStage, buildStage({ weekdays: [1, 4] })] });
  const protocolCompoundId = plan.protocolCompound[0].id;
  const supply = buildSupply();
  return buildDiary({
    ...plan,
    setting: [{ id: 'weightUnit', value: 'lb' }],
    compound: [buildCompound()],
    protocolStatusChange: [
      buildProtocolStatusChange({ protocolId: plan.protocol[0].id, status: 'active' }),
    ],
    doseLog: [
      buildDoseLog({
        amount: 0.25,
        protocolCompoundId,
        stageId: firstStage.id,
        scheduledDoseId: `${protocolCompoundId}:2027-01-04:0`,
        supplyId: supply.id,
      }),
    ],
    doseSkip: [
      { id: `${protocolCompoundId}:2027-01-11:0`, skippedAt: Date.parse('2027-01-11T09:00Z') },
    ],
    supply: [supply],
    weightEntry: [buildWeightEntry()],
    checkIn: [buildCheckIn({ sideEffects: ['nausea', 'dry mouth'] })],
    workout: [buildWorkout()],
    coachMessage: [buildCoachMessage()],
  } satisfies Required<DiaryRecords>);
}

/** A complete diary with text and numbers that a faulty encoding would alter. */
export function buildRoundTripDiary(): DiarySnapshot {
  return buildDiary(buildCompleteDiary(), {
    setting: [{ id: 'analyticsOn', value: false }],
    compound: [buildCompound({ halfLifeHours: 0.133, halfLifeSource: 'Label' })],
    doseLog: [
      buildDoseLog({ amount: 0.125, note: 'Übelkeit 🤢 "mild"\n\\' }),
      buildDoseLog({ note: "'); drop table dose_logs; --" }),
    ],
    weightEntry: [buildWeightEntry({ valueKg: convertToKg(180, 'lb') })],
  });
}
