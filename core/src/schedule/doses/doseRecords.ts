import { createUpsert, type DoseLog, type RecordWrite } from '../../records';
import { getUtcOffsetMinutes, type Instant } from '../../time';
import type { ScheduledDose } from '../types';
import { createLinkFields } from './linkProposal';

export function createSkipWrite(doseId: string, now: Instant): RecordWrite<'doseSkip'> {
  return createUpsert('doseSkip', { id: doseId, skippedAt: now });
}

/** Returns a log of `dose` at its planned time and amount, with no particular site. */
export function createPlannedLog(dose: ScheduledDose, id: string, timeZone: string): DoseLog {
  return {
    ...createLinkFields(dose),
    id,
    compoundId: dose.compoundId,
    amount: dose.amount,
    unit: dose.unit,
    equivalentMg: dose.equivalentMg,
    takenAt: dose.dueAt,
    utcOffsetMinutes: getUtcOffsetMinutes(dose.dueAt, timeZone),
    site: 'other',
    siteZone: null,
    supplyId: null,
    note: '',
  };
}
