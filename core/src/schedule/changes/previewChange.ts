import type { ProtocolCompound, RecordWrite } from '../../records';
import type { Clock } from '../../time';
import type { Quantity } from '../../units';
import { buildSchedules, findSchedule } from '../plan/compoundSchedule';
import { listStageOutlines, type StageOutline } from '../summaries/stageOutlines';
import type { ScheduleRecords, WriteContext } from '../types';
import { applyWrites } from './applyWrites';
import type { CompoundDraft, ProtocolDraft } from './protocolDraft';
import { saveProtocol } from './saveProtocol';

/** A user action as a function, so that the same code is previewed and then saved. */
export type CreateWrites = (records: ScheduleRecords, context: WriteContext) => RecordWrite[];

interface StageAmountChange {
  stageId: string;
  planned: Quantity;
  entered: Quantity;
}

/** Returns `records` as they would be after the change, with temporary ids for new records. */
export function previewChange(
  records: ScheduleRecords,
  createWrites: CreateWrites,
  clock: Clock,
): ScheduleRecords {
  let idCount = 0;
  function createId(): string {
    idCount += 1;
    return `preview-${idCount}`;
  }
  return applyWrites(records, createWrites(records, { clock, createId }));
}

export function previewStageOutlines(
  records: ScheduleRecords,
  protocolId: string,
  compound: CompoundDraft,
  clock: Clock,
): StageOutline[] {
  const { protocolCompoundId, startDate } = compound;
  const draft = { id: protocolId, name: '', startDate, compounds: [compound] };
  const protocolCompound = records.protocolCompound.filter(({ id }) => id === protocolCompoundId);
  const newRecords = previewDraft({ ...records, protocolCompound }, draft, clock);
  return listStageOutlines(newRecords, protocolCompoundId, clock);
}

/** Returns the compounds whose schedule `draft` adds, edits or removes. */
export function listChangedCompounds(
  records: ScheduleRecords,
  draft: ProtocolDraft,
  clock: Clock,
): ProtocolCompound[] {
  const newRecords = previewDraft(records, draft, clock);
  const newRevisions = newRecords.scheduleRevision.filter(
    (revision) => !records.scheduleRevision.includes(revision),
  );
  return newRecords.protocolCompound.filter(({ id }) =>
    newRevisions.some(({ protocolCompoundId }) => protocolCompoundId === id),
  );
}

/** Returns the old and new amount of each stored stage whose amount or unit `draft` changes. */
export function listAmountChanges(
  records: ScheduleRecords,
  draft: ProtocolDraft,
): StageAmountChange[] {
  const schedules = buildSchedules(records);
  return draft.compounds.flatMap(({ protocolCompoundId, stages, unit }) => {
    const revision = findSchedule(schedules, protocolCompoundId)?.latestRevision;
    if (!revision) return [];
    return stages.flatMap(({ id, amount }) => {
      const oldStage = revision.stages.find((stage) => stage.id === id);
      if (!oldStage || (oldStage.amount === amount && revision.unit === unit)) return [];
      const planned = { amount: oldStage.amount, unit: revision.unit };
      return { stageId: id, planned, entered: { amount, unit } };
    });
  });
}

function previewDraft(
  records: ScheduleRecords,
  draft: ProtocolDraft,
  clock: Clock,
): ScheduleRecords {
  return previewChange(
    records,
    (current, context) => saveProtocol(current, draft, 'missed', context),
    clock,
  );
}
