export {
  buildLevelEstimates,
  hasLoggedLevel,
  MIN_DISPLAYED_ESTIMATE,
  type LevelEstimate,
} from './levelEstimates';
export { buildLevelSeries, type LevelPoint } from './levelSeries';
export {
  getLevelWindow,
  getLookbackStart,
  isShortHalfLife,
  type LevelSpan,
  type LevelWindow,
} from './levelWindow';
export { groupDosesByUnit, type LevelLog } from './unitGroups';
