// In this module, a name that ends in "Day" is an epoch day (see convertToEpochDay).

export type * from './types';

// When doses are planned, from revisions and status changes alone.
export { getPatternDays } from './plan/cadence';
export {
  buildSchedules,
  findDateAfterLastStage,
  isRunning,
  type CompoundSchedule,
} from './plan/compoundSchedule';
export { getProtocolStatus } from './plan/protocolStatus';
export { formatScheduledDoseId, parseScheduledDoseId } from './plan/scheduledDoseId';

// The status of each dose, from logs, skips and the clock.
export { getAmountWarning } from './doses/amountWarning';
export {
  buildDoseAgenda,
  listLatestDoseDates,
  listNextDoses,
  listUpcomingDoses,
  type DoseAgenda,
} from './doses/currentDoses';
export { createPlannedLog, createSkipWrite } from './doses/doseRecords';
export {
  generateScheduledDose,
  generateScheduledDoses,
  MISSED_AFTER_MS,
  RANGE_MARGIN_DAYS,
  selectCompoundRecords,
} from './doses/generateScheduledDoses';
export {
  createLinkFields,
  createManualLinkFields,
  getLinkRange,
  proposeLink,
  type LinkProposal,
  type LinkRequest,
} from './doses/linkProposal';

// Progress and stage dates, for display.
export {
  listScheduleConflicts,
  summarizeProtocols,
  type CompoundSummary,
  type ProtocolSummary,
  type ScheduleConflict,
} from './summaries/protocolSummaries';
export { listStageDateRanges, type StageDateRange } from './summaries/stageDateRanges';
export { listStageOutlines, type StageOutline } from './summaries/stageOutlines';
export type { StageProgress } from './summaries/stageProgress';

// The writes that a user's change to a protocol produces.
export { applyWrites } from './changes/applyWrites';
export { canChangeAmount, changeAmount } from './changes/changeAmount';
export { listRecentScheduleIds } from './changes/initialRevision';
export { findMovableDoseIds, getMoveRange, moveDose } from './changes/moveDose';
export {
  listAmountChanges,
  listChangedCompounds,
  previewChange,
  previewStageOutlines,
  type CreateWrites,
} from './changes/previewChange';
export {
  canChangeStartDate,
  getFirstDueDateRange,
  type CompoundDraft,
  type ProtocolDraft,
} from './changes/protocolDraft';
export {
  deleteProtocol,
  endProtocol,
  pauseProtocol,
  resumeProtocol,
} from './changes/protocolLifecycle';
export { resolveConflict } from './changes/resolveConflict';
export {
  findPastDoses,
  saveProtocol,
  type PastDoseChoice,
  type PastDoses,
} from './changes/saveProtocol';
