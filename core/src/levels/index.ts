export {
  buildLevelEstimates,
  getLevelWindow,
  getLookbackStart,
  getProjectionRange,
  hasLoggedLevel,
  MIN_DISPLAYED_ESTIMATE,
  type LevelEstimate,
} from './levelEstimates';
export { buildLevelSeries, estimateLevel, type LevelPoint } from './levelSeries';
export { groupDosesByUnit, type LevelLog } from './unitGroups';
