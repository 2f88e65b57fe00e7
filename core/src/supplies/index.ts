export { createSupplies, SUPPLY_COUNT_BOUNDS, type SupplyDraft } from './createSupplies';
export { FORECAST_MONTHS, forecastSupplies } from './forecastSupplies';
export { assignSupplies, findSupplyMismatch, selectSupply, sortByDrawOrder } from './selectSupply';
export {
  findLabelCheck,
  isRunningLow,
  listSupplyNotices,
  type DiscardNotice,
  type LabelCheck,
  type LowSupplyNotice,
  type SupplyNotice,
} from './supplyNotices';
export {
  AMOUNT_DECIMAL_COUNT,
  deriveSupplyState,
  getFinishedDate,
  groupIdenticalSupplies,
  isPastDiscardDate,
  sumRemainingAmounts,
} from './supplyState';
export type * from './types';
