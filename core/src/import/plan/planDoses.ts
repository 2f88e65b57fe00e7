import { createUserCompound, normalizeCompoundName } from '../../compounds';
import { memoize } from '../../memoize';
import { createUpsert, type Compound, type DoseLog } from '../../records';
import { truncateNote } from '../notes';
import type { ImportedDose } from '../types';
import { createDuplicateLogWrite, findDuplicateLogs } from './duplicates';
import { linkLogs } from './links';
import type { EntityPlan, PlanContext } from './types';

export function planDoses(doses: readonly ImportedDose[], context: PlanContext): EntityPlan {
  const { diary, clock, createId } = context;
  const { newCompounds, resolveCompoundId } = createCompoundResolver(context);
  const logs = doses.map((dose): DoseLog => ({
    id: createId(),
    compoundId: resolveCompoundId(dose),
    protocolCompoundId: null,
    stageId: null,
    scheduledDoseId: null,
    isExtra: dose.isExtra,
    isLinkManual: false,
    amount: dose.amount,
    unit: dose.unit,
    equivalentMg: dose.equivalentMg,
    takenAt: dose.takenAt,
    utcOffsetMinutes: dose.utcOffsetMinutes,
    site: dose.site,
    siteZone: dose.siteZone,
    supplyId: null,
    note: truncateNote(dose.note),
  }));
  const untimedLogIds = new Set(
    logs.filter((_, index) => !doses[index]?.hasTime).map(({ id }) => id),
  );
  const linkContext = { records: diary, untimedLogIds, clock };
  const duplicates = findDuplicateLogs(logs, linkContext);
  const newLogs = linkLogs(
    logs.filter((log) => !duplicates.has(log)),
    linkContext,
  );
  return {
    writes: [
      ...newCompounds.map((compound) => createUpsert('compound', compound)),
      ...newLogs.map((log) => createUpsert('doseLog', log)),
    ],
    duplicateWrites: [...duplicates].map(createDuplicateLogWrite),
    defaultTimeCount: newLogs.filter(({ id }) => untimedLogIds.has(id)).length,
  };
}

/** Prefers the user's own compound of that name, then the catalog's, and otherwise creates one. */
function createCompoundResolver({ diary, createId }: PlanContext): {
  newCompounds: Compound[];
  resolveCompoundId: (dose: ImportedDose) => string;
} {
  const normalizeName = memoize(normalizeCompoundName);
  const idsByName = new Map(diary.compound.map(({ id, name }) => [normalizeName(name), id]));
  const newCompounds: Compound[] = [];
  function resolveCompoundId({ compoundId, compoundName }: ImportedDose): string {
    const existingId = idsByName.get(normalizeName(compoundName)) ?? compoundId;
    if (existingId !== null) return existingId;
    const id = createId();
    idsByName.set(normalizeName(compoundName), id);
    newCompounds.push(createUserCompound(id, compoundName));
    return id;
  }
  return { newCompounds, resolveCompoundId };
}
