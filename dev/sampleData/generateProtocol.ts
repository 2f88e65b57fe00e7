import type { DoseLog, DoseSkip, Stage } from '@halflight/core/records';
import { createLinkFields, generateScheduledDoses } from '@halflight/core/schedule';
import {
  addDays,
  getToday,
  getUtcOffsetMinutes,
  MS_PER_MINUTE,
  type Clock,
  type LocalDate,
} from '@halflight/core/time';
import type { DoseUnit } from '@halflight/core/units';
import { buildDiary, buildPlan, type DiaryRecords } from '../testing/diaryBuilders';
import { buildDoseLog, buildStage } from '../testing/recordBuilders';
import { createSeededUuid, pickInteger, pickItem, type Random } from './random';

const SITE_ROTATION = ['abdomenL', 'abdomenR', 'thighL', 'thighR', 'armL'] as const;
const NOTES = ['Slight sting', 'Took it with breakfast', 'Small bruise afterwards'] as const;
const NOTE_PROBABILITY = 0.12;

/** Of every `OMISSION_PERIOD` doses, one is missed and one is skipped. */
const OMISSION_PERIOD = 30;
const MISSED_DOSE_INDEX = 6;
const SKIPPED_DOSE_INDEX = 13;

export interface ProtocolOptions {
  name: string;
  compoundId: string;
  unit: DoseUnit;
  startDate: LocalDate;
  stages: Partial<Stage>[];
}

/** Returns a protocol with its dose history through yesterday. */
export function generateProtocol(
  { stages, ...options }: ProtocolOptions,
  clock: Clock,
  random: Random,
): DiaryRecords {
  const plan = buildPlan({
    ...options,
    stages: stages.map((stage) => buildStage({ ...stage, id: createSeededUuid(random) })),
  });
  const range = { startDate: options.startDate, endDate: addDays(getToday(clock), -1) };
  const doseLog: DoseLog[] = [];
  const doseSkip: DoseSkip[] = [];

  for (const [index, dose] of generateScheduledDoses(buildDiary(plan), range, clock).entries()) {
    if (index % OMISSION_PERIOD === MISSED_DOSE_INDEX) continue;
    if (index % OMISSION_PERIOD === SKIPPED_DOSE_INDEX) {
      doseSkip.push({ id: dose.id, skippedAt: dose.dueAt });
      continue;
    }
    const takenAt = dose.dueAt + pickInteger(random, -20, 75) * MS_PER_MINUTE;
    doseLog.push(
      buildDoseLog({
        ...createLinkFields(dose),
        id: createSeededUuid(random),
        compoundId: dose.compoundId,
        amount: dose.amount,
        unit: dose.unit,
        takenAt,
        utcOffsetMinutes: getUtcOffsetMinutes(takenAt, clock.timeZone),
        site: SITE_ROTATION[index % SITE_ROTATION.length],
        note: random() < NOTE_PROBABILITY ? pickItem(random, NOTES) : '',
      }),
    );
  }
  return { ...plan, doseLog, doseSkip };
}
