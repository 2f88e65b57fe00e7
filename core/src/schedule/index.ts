export { getAmountWarning, type AmountWarning } from './amountWarning';
export {
  buildDoseAgenda,
  listLatestDoseDates,
  listNextDoses,
  type DoseAgenda,
} from './currentDoses';
export {
  generateScheduledDose,
  generateScheduledDoses,
  MISSED_AFTER_MS,
  RANGE_MARGIN_DAYS,
} from './generateScheduledDoses';
export {
  createLinkFields,
  createManualLinkFields,
  getLinkRange,
  proposeLink,
  type LinkFields,
  type LinkProposal,
  type LinkRequest,
} from './linkProposal';
export { getProtocolStatus } from './protocolStatus';
export {
  listScheduleConflicts,
  summarizeProtocols,
  type CompoundSummary,
  type ProtocolSummary,
  type ScheduleConflict,
} from './protocolSummaries';
export { formatScheduledDoseId, parseScheduledDoseId } from './scheduledDoseId';
export { listStageDateRanges, type StageDateRange } from './stageDateRanges';
export type { StageProgress } from './stageProgress';
export type * from './types';
