export { getAmountWarning } from './amountWarning';
export { applyWrites } from './applyWrites';
export { canChangeAmount, changeAmount } from './changeAmount';
export {
  buildDoseAgenda,
  listLatestDoseDates,
  listNextDoses,
  type DoseAgenda,
} from './currentDoses';
export { createPlannedLog, createSkipWrite } from './doseRecords';
export {
  generateScheduledDose,
  generateScheduledDoses,
  MISSED_AFTER_MS,
  RANGE_MARGIN_DAYS,
} from './generateScheduledDoses';
export { listRecentScheduleIds } from './initialRevision';
export {
  createLinkFields,
  createManualLinkFields,
  getLinkRange,
  proposeLink,
  type LinkProposal,
  type LinkRequest,
} from './linkProposal';
export { findMovableDoseIds, getMoveRange, moveDose } from './moveDose';
export {
  listAmountChanges,
  listChangedCompounds,
  previewChange,
  previewStageOutlines,
  type CreateWrites,
} from './previewChange';
export {
  canChangeStartDate,
  getFirstDueDateRange,
  type CompoundDraft,
  type ProtocolDraft,
} from './protocolDraft';
export { deleteProtocol, endProtocol, pauseProtocol, resumeProtocol } from './protocolLifecycle';
export { getProtocolStatus } from './protocolStatus';
export {
  listScheduleConflicts,
  summarizeProtocols,
  type CompoundSummary,
  type ProtocolSummary,
  type ScheduleConflict,
} from './protocolSummaries';
export { resolveConflict } from './resolveConflict';
export { findPastDoses, saveProtocol, type PastDoseChoice, type PastDoses } from './saveProtocol';
export { formatScheduledDoseId, parseScheduledDoseId } from './scheduledDoseId';
export { listStageDateRanges, type StageDateRange } from './stageDateRanges';
export { listStageOutlines, type StageOutline } from './stageOutlines';
export type { StageProgress } from './stageProgress';
export type * from './types';
